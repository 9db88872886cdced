import {addMinutes} from 'date-fns/addMinutes';
import {findLatestEntry, listEntriesInRange} from './entryQueries';
import type {EntriesByMonth, Entry, EntryOfType, EntryType} from './types';

/** A smaller difference is a routine clock correction. */
const CLOCK_TOLERANCE_MINUTES = 5;
const MAX_TIME = new Date('9999-12-31');

/** A stored time from this one on is in the future, which happens when the clock is set back. */
export function getFutureThreshold(now: Date): Date {
  return addMinutes(now, CLOCK_TOLERANCE_MINUTES);
}

/** Returns the earliest entry that starts in the future. */
export function findFutureEntry(
  entriesByMonth: EntriesByMonth,
  babyId: string,
  now: Date,
): Entry | null {
  return listEntriesInRange(entriesByMonth, babyId, getFutureThreshold(now), MAX_TIME)[0] ?? null;
}

/** Skips entries in the future, which would hide those logged since the clock was set back. */
export function findLatestPastEntry<Type extends EntryType>(
  entriesByMonth: EntriesByMonth,
  babyId: string,
  type: Type,
  now: Date,
): EntryOfType<Type> | null {
  const threshold = getFutureThreshold(now).toISOString();
  return findLatestEntry(entriesByMonth, babyId, type, entry => entry.startAt < threshold);
}
