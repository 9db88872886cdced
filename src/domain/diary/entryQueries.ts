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

// A search for a rare type visits every month. Months are immutable, so each version is scanned once.
const typeIndexCache = new WeakMap<Entry[], Partial<Record<EntryType, Entry[]>>>();

function filterMonthByType<Type extends EntryType>(
  monthEntries: Entry[],
  type: Type,
): EntryOfType<Type>[] {
  const entriesByType = typeIndexCache.get(monthEntries) ?? {};
  typeIndexCache.set(monthEntries, entriesByType);
  entriesByType[type] ??= monthEntries.filter(entry => entry.type === type);
  return entriesByType[type] as EntryOfType<Type>[];
}

/** Returns the entries of `babyId` and `type`, oldest first. */
export function listEntriesOfType<Type extends EntryType>(
  entriesByMonth: EntriesByMonth,
  babyId: string,
  type: Type,
): EntryOfType<Type>[] {
  return listMonthKeys(entriesByMonth)
    .flatMap(monthKey => filterMonthByType(entriesByMonth[monthKey], type))
    .filter(entry => entry.babyId === babyId);
}

/** Returns the entry of `babyId` and `type` with the latest `startAt` that satisfies `predicate`. */
export function findLatestEntry<Type extends EntryType>(
  entriesByMonth: EntriesByMonth,
  babyId: string,
  type: Type,
  predicate: (entry: EntryOfType<Type>) => boolean = () => true,
): EntryOfType<Type> | null {
  for (const monthKey of listMonthKeys(entriesByMonth).reverse()) {
    const match = filterMonthByType(entriesByMonth[monthKey], type).findLast(
      entry => entry.babyId === babyId && predicate(entry),
    );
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
