import type {EntriesByMonth, MonthKey} from '../../domain/diary/types';
import {NewerFormatError} from '../../domain/storage/errors';
import {type PersistedState, persistedStateSchema} from '../../domain/storage/persistedState';
import {
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  listStoredMonths,
  parseMonth,
  STATE_KEY,
  toMonthStorageKey,
} from '../../domain/storage/storageFormat';
import type {KeyValueStorage} from '../../services/storage/types';

export type StoredData = {
  /** Null on the first launch. */
  state: PersistedState | null;
  entriesByMonth: EntriesByMonth;
  unreadableMonths: MonthKey[];
};

/** Rejects when the format version or the state cannot be read. An unreadable month is only listed. */
export async function readStoredData(storage: KeyValueStorage): Promise<StoredData> {
  const [storageKeys, storedVersion, stateJson] = await Promise.all([
    storage.getAllKeys(),
    storage.getItem(FORMAT_VERSION_KEY),
    storage.getItem(STATE_KEY),
  ]);
  if (Number(storedVersion) > FORMAT_VERSION) {
    throw new NewerFormatError(Number(storedVersion), FORMAT_VERSION);
  }
  const state = stateJson === null ? null : persistedStateSchema.parse(JSON.parse(stateJson));

  const entriesByMonth: EntriesByMonth = {};
  const unreadableMonths: MonthKey[] = [];
  await Promise.all(
    listStoredMonths(storageKeys).map(async monthKey => {
      try {
        entriesByMonth[monthKey] = parseMonth(await storage.getItem(toMonthStorageKey(monthKey)));
      } catch {
        unreadableMonths.push(monthKey);
      }
    }),
  );
  return {state, entriesByMonth, unreadableMonths: unreadableMonths.sort()};
}
