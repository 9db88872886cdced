import type {DiarySnapshot} from '../../domain/sleep/types';
import {selectEntriesByMonth} from '../../redux/selectors/diarySelectors';
import {useActiveBaby} from '../babies/useActiveBaby';
import {useNow} from '../useNow';
import {useAppSelector} from '../useStore';

/** Returns the active baby's diary at the current minute. */
export function useDiarySnapshot(): DiarySnapshot {
  const baby = useActiveBaby();
  const entriesByMonth = useAppSelector(selectEntriesByMonth);
  const now = useNow();
  return {baby, entriesByMonth, now};
}
