import type {FeedTimer, SleepEntry} from '../../domain/diary/types';
import {selectFeedTimer, selectRunningSleep} from '../../redux/selectors/diarySelectors';
import {useActiveBaby} from '../babies/useActiveBaby';
import {useAppSelector} from '../useStore';

/** The active baby's timers, overlong ones included. */
export function useRunningTimers(): {runningSleep: SleepEntry | null; feedTimer: FeedTimer | null} {
  const babyId = useActiveBaby().id;
  return {
    runningSleep: useAppSelector(state => selectRunningSleep(state, babyId)),
    feedTimer: useAppSelector(state => selectFeedTimer(state, babyId)),
  };
}
