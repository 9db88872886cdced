import type {EntriesByMonth} from '../../domain/diary/types';
import type {RootState} from '../types';

export function selectEntriesByMonth(state: RootState): EntriesByMonth {
  return state.diary.entriesByMonth;
}
