import type {EntriesByMonth, MonthKey} from '../../domain/diary/types';
import {UnreadableMonthError} from '../../domain/storage/errors';
import type {PersistedState} from '../../domain/storage/persistedState';
import {serializeMonth} from '../../domain/storage/serializeMonth';
import {
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  listStoredMonths,
  STATE_KEY,
  toMonthStorageKey,
} from '../../domain/storage/storageFormat';
import type {KeyValueStorage} from '../../services/storage/types';
import {readStoredData, type StoredData} from './readStoredData';

export interface DatabaseWriter {
  /** Writes the state and the given months in one transaction. Rejects for an unreadable month. */
  write(data: {state?: PersistedState; months?: EntriesByMonth}): Promise<void>;
  /** Deletes every month, the unreadable ones included. */
  deleteAllMonths(): Promise<void>;
}

export interface Database {
  load(): Promise<StoredData>;
  /** Runs `task` after all earlier tasks have settled. Rejects until `load` has succeeded. */
  runExclusive<Result>(task: (writer: DatabaseWriter) => Promise<Result>): Promise<Result>;
}

/** The only writer to storage. Android runs storage calls concurrently, so they are serialized here. */
export function createDatabase(storage: KeyValueStorage): Database {
  let isLoaded = false;
  let unreadableMonths: MonthKey[] = [];
  let lastTask: Promise<unknown> = Promise.resolve();

  const writer: DatabaseWriter = {
    async write({state, months = {}}) {
      const values: Record<string, string> = {[FORMAT_VERSION_KEY]: String(FORMAT_VERSION)};
      if (state) {
        values[STATE_KEY] = JSON.stringify(state);
      }
      for (const [monthKey, entries] of Object.entries(months)) {
        if (unreadableMonths.includes(monthKey)) {
          throw new UnreadableMonthError(monthKey);
        }
        values[toMonthStorageKey(monthKey)] = serializeMonth(entries);
      }
      await storage.setMany(values);
    },
    async deleteAllMonths() {
      const monthKeys = listStoredMonths(await storage.getAllKeys());
      await storage.removeMany(monthKeys.map(toMonthStorageKey));
      unreadableMonths = [];
    },
  };

  return {
    async load() {
      const storedData = await readStoredData(storage);
      unreadableMonths = storedData.unreadableMonths;
      isLoaded = true;
      return storedData;
    },
    runExclusive(task) {
      if (!isLoaded) {
        return Promise.reject(new Error('Refusing to write before load() has succeeded'));
      }
      const result = lastTask.then(() => task(writer));
      // The caller receives the rejection; the queue continues with the next task.
      lastTask = result.catch(() => {});
      return result;
    },
  };
}
