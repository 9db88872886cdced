import {bisector} from 'd3-array';
import type {Instant} from '../time/types';
import type {EntriesByMonth, Entry, EntryOfType, EntryType, MonthKey} from './types';

export const startBisector = bisector((entry: Entry) => entry.startAt);

export function getMonthKey(instant: Instant): MonthKey {
  return instant.slice(0, 'yyyy-MM'.length);
}

/** Returns the month keys, oldest first. */
export function listMonthKeys(entriesByMonth: EntriesByMonth): MonthKey[] {
  return Object.keys(entriesByMonth).sort();
}

export function isEntryOfType<Type extends EntryType>(
  entry: Entry,
  type: Type,
): entry is EntryOfType<Type> {
  return entry.type === type;
}

/** Returns every entry of `babyId`, oldest first. The cost grows with the diary. */
export function listEntries(entriesByMonth: EntriesByMonth, babyId: string): Entry[] {
  return listMonthKeys(entriesByMonth).flatMap(monthKey =>
    entriesByMonth[monthKey].filter(entry => entry.babyId === babyId),
  );
}

/** Returns the entries of `babyId` with `start` <= `startAt` < `end`, oldest first. */
export function listEntriesInRange(
  entriesByMonth: EntriesByMonth,
  babyId: string,
  start: Date,
  end: Date,
): Entry[] {
  const startAt = start.toISOString();
  const endAt = end.toISOString();
  const firstMonthKey = getMonthKey(startAt);
  const lastMonthKey = getMonthKey(endAt);
  return Object.keys(entriesByMonth)
    .filter(monthKey => monthKey >= firstMonthKey && monthKey <= lastMonthKey)
    .sort()
    .flatMap(monthKey => {
      const entries = entriesByMonth[monthKey];
      return entries.slice(
        startBisector.left(entries, startAt),
        startBisector.left(entries, endAt),
      );
    })
    .filter(entry => entry.babyId === babyId);
}

/** Returns the entry of `babyId` and `type` with the latest `startAt` that satisfies `predicate`. */
export function findLatestEntry<Type extends EntryType>(
  entriesByMonth: EntriesByMonth,
  babyId: string,
  type: Type,
  predicate: (entry: EntryOfType<Type>) => boolean = () => true,
): EntryOfType<Type> | null {
  const isMatch = (entry: Entry): entry is EntryOfType<Type> =>
    isEntryOfType(entry, type) && entry.babyId === babyId && predicate(entry);
  for (const monthKey of listMonthKeys(entriesByMonth).reverse()) {
    const match = entriesByMonth[monthKey].findLast(isMatch);
    if (match) {
      return match;
    }
  }
  return null;
}

/** Searches the newest month first. */
export function findEntryById(entriesByMonth: EntriesByMonth, entryId: string): Entry | null {
  for (const monthKey of listMonthKeys(entriesByMonth).reverse()) {
    const match = entriesByMonth[monthKey].find(entry => entry.id === entryId);
    if (match) {
      return match;
    }
  }
  return null;
}
