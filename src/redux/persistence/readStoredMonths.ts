import {groups, sort} from 'd3-array';
import type {EntriesByMonth, Entry, MonthKey} from '../../domain/diary/types';
import {
  isMonthStorageKey,
  parseMonth,
  toMonthKey,
  toMonthStorageKey,
} from '../../domain/storage/storageFormat';
import type {KeyValueStorage} from '../../services/storage/types';

export type StoredMonths = {
  entriesByMonth: EntriesByMonth;
  /** The months that have an unreadable segment, oldest first. */
  unreadableMonths: MonthKey[];
  /** The storage keys of each month's readable segments, or of a new segment when it has none. */
  writableKeysByMonth: Record<MonthKey, string[]>;
};

/** Resolves to null when the value cannot be read or parsed. */
async function readSegment(storage: KeyValueStorage, storageKey: string): Promise<Entry[] | null> {
  try {
    return parseMonth(await storage.getItem(storageKey));
  } catch {
    return null;
  }
}

/** A restore can put the same id in two segments. The newer `updatedAt` wins. */
function mergeSegments(segments: Entry[][]): Entry[] {
  if (segments.length === 1) {
    return segments[0];
  }
  const versions = sort(segments.flat(), entry => entry.updatedAt);
  const entriesById = new Map(versions.map(entry => [entry.id, entry]));
  return sort(entriesById.values(), entry => entry.startAt);
}

export async function readStoredMonths(storage: KeyValueStorage): Promise<StoredMonths> {
  const monthStorageKeys = (await storage.getAllKeys()).filter(isMonthStorageKey);
  const entriesByMonth: EntriesByMonth = {};
  const unreadableMonths: MonthKey[] = [];
  const writableKeysByMonth: StoredMonths['writableKeysByMonth'] = {};

  await Promise.all(
    groups(monthStorageKeys, toMonthKey).map(async ([monthKey, storageKeys]) => {
      const segments = await Promise.all(storageKeys.map(key => readSegment(storage, key)));
      const readableKeys = storageKeys.filter((_key, index) => segments[index] !== null);
      entriesByMonth[monthKey] = mergeSegments(segments.filter(segment => segment !== null));
      writableKeysByMonth[monthKey] =
        readableKeys.length > 0 ? readableKeys : [toMonthStorageKey(monthKey, storageKeys.length)];
      if (readableKeys.length < storageKeys.length) {
        unreadableMonths.push(monthKey);
      }
    }),
  );
  return {entriesByMonth, unreadableMonths: unreadableMonths.sort(), writableKeysByMonth};
}
