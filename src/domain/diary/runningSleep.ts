import {millisecondsInSecond} from 'date-fns/constants';
import type {Instant} from '../time/types';
import type {EntriesByMonth, Entry, EntryDraft, SleepEntry} from './types';
import {MAX_SLEEP_HOURS, MAX_SLEEP_MS} from './validateEntry';

/** The user must set an end time on `entryId`, or discard it, before the action can succeed. */
export class OverlongSleepError extends Error {
  readonly entryId: string;

  constructor(entryId: string) {
    super(`Sleep entry ${entryId} has been running for more than ${MAX_SLEEP_HOURS} h`);
    this.name = 'OverlongSleepError';
    this.entryId = entryId;
  }
}

export function isRunningSleep(entry: EntryDraft): boolean {
  return entry.type === 'sleep' && entry.endAt === null;
}

/** An overlong sleep needs an end time, and is excluded from totals and the nap countdown. */
export function isOverlongSleep(entry: EntryDraft, now: Date): boolean {
  return isRunningSleep(entry) && now.getTime() - Date.parse(entry.startAt) > MAX_SLEEP_MS;
}

// A running sleep can be in any month. Months are immutable, so each version is scanned once.
const runningSleepCache = new WeakMap<Entry[], SleepEntry[]>();

function listRunningSleeps(monthEntries: Entry[]): SleepEntry[] {
  let sleeps = runningSleepCache.get(monthEntries);
  if (!sleeps) {
    sleeps = monthEntries.filter((entry): entry is SleepEntry => isRunningSleep(entry));
    runningSleepCache.set(monthEntries, sleeps);
  }
  return sleeps;
}

/** Returns the sleep of `babyId` that has no end, overlong or not. */
export function findRunningSleep(
  entriesByMonth: EntriesByMonth,
  babyId: string,
): SleepEntry | null {
  const sleeps = Object.values(entriesByMonth).flatMap(listRunningSleeps);
  return sleeps.find(sleep => sleep.babyId === babyId) ?? null;
}

/** Returns `stopTime`, or one second after `startAt` if that is later, as when the clock was set back. */
export function getTimerEnd(startAt: Instant, stopTime: Date): Instant {
  const earliestEndMs = Date.parse(startAt) + millisecondsInSecond;
  return new Date(Math.max(stopTime.getTime(), earliestEndMs)).toISOString();
}

/** Ends a running sleep at `endTime`. Throws OverlongSleepError for an overlong one. */
export function closeSleep(sleep: SleepEntry, endTime: Date, now: Date): SleepEntry {
  if (isOverlongSleep(sleep, now)) {
    throw new OverlongSleepError(sleep.id);
  }
  return {...sleep, endAt: getTimerEnd(sleep.startAt, endTime), updatedAt: now.toISOString()};
}
