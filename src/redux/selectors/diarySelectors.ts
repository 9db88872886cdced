import {sum} from 'd3-array';
import {findRunningSleep} from '../../domain/diary/runningSleep';
import type {EntriesByMonth, FeedTimer, MonthKey, SleepEntry} from '../../domain/diary/types';
import type {RootState} from '../types';

export function selectEntriesByMonth(state: RootState): EntriesByMonth {
  return state.diary.entriesByMonth;
}

/** Counts the entries of all babies. */
export function selectEntryCount(state: RootState): number {
  return sum(Object.values(selectEntriesByMonth(state)), entries => entries.length);
}

export function selectUnreadableMonths(state: RootState): MonthKey[] {
  return state.diary.unreadableMonths;
}

export function selectRunningSleep(state: RootState, babyId: string): SleepEntry | null {
  return findRunningSleep(selectEntriesByMonth(state), babyId);
}

export function selectFeedTimer(state: RootState, babyId: string): FeedTimer | null {
  return state.feedTimers.find(timer => timer.babyId === babyId) ?? null;
}
