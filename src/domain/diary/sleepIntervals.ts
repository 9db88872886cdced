import {isOverlongSleep} from './runningSleep';
import type {Entry, EntryDraft} from './types';

export type Interval = {startMs: number; endMs: number};
export type SleepInterval = Interval & {isNight: boolean};

const NIGHT_START_HOUR = 19;
const NIGHT_END_HOUR = 7;

/** A running sleep ends at `now`. A sleep is night sleep when its midpoint is from 19:00 to 07:00. */
export function toSleepInterval(sleep: EntryDraft<'sleep'>, now: Date): SleepInterval {
  const startMs = Date.parse(sleep.startAt);
  const endMs = sleep.endAt === null ? now.getTime() : Date.parse(sleep.endAt);
  const midpointHour = new Date((startMs + endMs) / 2).getHours();
  const isNight = midpointHour >= NIGHT_START_HOUR || midpointHour < NIGHT_END_HOUR;
  return {startMs, endMs, isNight};
}

/** Joins `intervals` that overlap or are less than `thresholdMs` apart. They must be sorted by `startMs`. */
export function mergeIntervals<Item extends Interval>(intervals: Item[], thresholdMs = 0): Item[] {
  const merged: Item[] = [];
  for (const interval of intervals) {
    const previous = merged.at(-1);
    if (previous && interval.startMs - previous.endMs < thresholdMs) {
      merged[merged.length - 1] = {...previous, endMs: Math.max(previous.endMs, interval.endMs)};
    } else {
      merged.push(interval);
    }
  }
  return merged;
}

/** Returns the disjoint intervals in which the baby slept. `entries` must be sorted by `startAt`. */
export function mergeSleepIntervals(entries: Entry[], now: Date): SleepInterval[] {
  const intervals = entries
    .filter(entry => entry.type === 'sleep')
    .filter(sleep => !isOverlongSleep(sleep, now))
    .map(sleep => toSleepInterval(sleep, now));
  return mergeIntervals(intervals);
}

/** Returns the parts of `intervals` that are inside `bounds`. */
export function clipSleepIntervals(intervals: SleepInterval[], bounds: Interval): SleepInterval[] {
  return intervals
    .filter(
      ({startMs, endMs}) => startMs < bounds.endMs && endMs > bounds.startMs && startMs < endMs,
    )
    .map(({startMs, endMs, isNight}) => ({
      startMs: Math.max(startMs, bounds.startMs),
      endMs: Math.min(endMs, bounds.endMs),
      isNight,
    }));
}
