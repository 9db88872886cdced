import type {RootState} from '../types';

/** Months that failed to load are missing from an export or a backup. */
export function selectUnreadableMonthCount(state: RootState): number {
  return state.diary.unreadableMonths.length;
}
