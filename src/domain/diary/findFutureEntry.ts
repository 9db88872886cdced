import {addMinutes} from 'date-fns/addMinutes';
import {listEntriesInRange} from './entryQueries';
import type {EntriesByMonth, Entry} from './types';

/** A smaller difference is a routine clock correction. */
const CLOCK_TOLERANCE_MINUTES = 5;
const MAX_TIME = new Date('9999-12-31');

/** Returns the earliest entry that starts after `now`, which happens when the clock is set back. */
export function findFutureEntry(
  entriesByMonth: EntriesByMonth,
  babyId: string,
  now: Date,
): Entry | null {
  const start = addMinutes(now, CLOCK_TOLERANCE_MINUTES);
  return listEntriesInRange(entriesByMonth, babyId, start, MAX_TIME)[0] ?? null;
}
