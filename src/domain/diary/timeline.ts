import {minutesInDay, minutesInHour} from 'date-fns/constants';
import {listEntriesInRange} from './entryQueries';
import {isOverlongSleep} from './runningSleep';
import {type Interval, toSleepInterval} from './sleepIntervals';
import type {DaySummary} from './summaries';
import type {EntriesByMonth, Entry} from './types';
import {MAX_SLEEP_MS} from './validateEntry';

/** Returns the entries of `day` and the sleeps that reach into it from the day before, newest first. */
export function listTimelineEntries(
  entriesByMonth: EntriesByMonth,
  babyId: string,
  day: DaySummary,
  now: Date,
): Entry[] {
  const earlierEntries = listEntriesInRange(
    entriesByMonth,
    babyId,
    new Date(day.startMs - MAX_SLEEP_MS),
    new Date(day.startMs),
  );
  const continuedSleeps = earlierEntries.filter(
    entry =>
      entry.type === 'sleep' &&
      !isOverlongSleep(entry, now) &&
      toSleepInterval(entry, now).endMs > day.startMs,
  );
  return [...continuedSleeps, ...day.entries].reverse();
}

/**
 * Returns the position of `timeMs` on the day's 24-hour axis, from 0 to 1. It follows the clock, so
 * it matches the axis labels on a day of 23 or 25 hours.
 */
export function getDayFraction(timeMs: number, day: Interval): number {
  if (timeMs >= day.endMs) {
    return 1;
  }
  const time = new Date(timeMs);
  return (time.getHours() * minutesInHour + time.getMinutes()) / minutesInDay;
}
