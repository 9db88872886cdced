import PauseIcon from 'lucide-react-native/icons/pause';
import PlayIcon from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getSideSeconds, isOverlongFeedTimer} from '../../../../domain/diary/feedTimer';
import type {FeedTimer} from '../../../../domain/diary/types';
import {useDiaryTask} from '../../../../hooks/diary/useDiaryTask';
import {useNow} from '../../../../hooks/useNow';
import {useQuickLog} from '../../../../hooks/diary/useQuickLog';
import {useAppDispatch} from '../../../../hooks/useStore';
import {getTimerParts, joinQuantityParts} from '../../../../i18n/formatDuration';
import {pauseFeedTimer, startFeedTimer} from '../../../../redux/thunks/feedTimerThunks';
import IconButton from '../../../UI/IconButton';
import OverlongTimerBanner from '../OverlongTimerBanner';
import TimerBanner from '../TimerBanner';

type Props = {timer: FeedTimer};

/** The editor of a new feed shows the running timer. */
const EDITOR_PARAMS = {type: 'feed'} as const;

export default function FeedTimerBanner({timer}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {runSave} = useDiaryTask();
  const {stopFeedTimer} = useQuickLog();
  const now = useNow('second');

  if (isOverlongFeedTimer(timer, now)) {
    return <OverlongTimerBanner type="feed" startAt={timer.startAt} editorParams={EDITOR_PARAMS} />;
  }

  const {left, right} = getSideSeconds(timer, now);
  const isPaused = timer.activeSide === null;
  const toggleTimer = (): Promise<unknown> =>
    isPaused ? dispatch(startFeedTimer(timer.babyId)) : dispatch(pauseFeedTimer(timer.babyId));
  return (
    <TimerBanner
      type="feed"
      caption={t(`diary.timers.feeding.${timer.activeSide ?? 'paused'}`)}
      title={joinQuantityParts(getTimerParts(left + right))}
      editorParams={EDITOR_PARAMS}
      onStop={stopFeedTimer}>
      <IconButton
        icon={isPaused ? PlayIcon : PauseIcon}
        isIconFilled
        label={t(isPaused ? 'diary.timers.resumeFeed' : 'diary.timers.pauseFeed')}
        onPress={() => runSave(toggleTimer)}
      />
    </TimerBanner>
  );
}
