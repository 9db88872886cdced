import type {EntriesByMonth} from '../../domain/diary/types';
import type {PersistedState} from '../../domain/storage/persistedState';
import {serializeMonth} from '../../domain/storage/serializeMonth';
import {
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  isMonthStorageKey,
  STATE_KEY,
  toMonthStorageKey,
} from '../../domain/storage/storageFormat';
import type {KeyValueStorage} from '../../services/storage/types';
import {readStoredData, type StoredData} from './readStoredData';

export interface DatabaseWriter {
  /** Writes the state and the given months in one transaction. Unreadable values are never overwritten. */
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
  let writableKeysByMonth: StoredData['writableKeysByMonth'] = {};
  let lastTask: Promise<unknown> = Promise.resolve();

  const writer: DatabaseWriter = {
    async write({state, months = {}}) {
      const values: Record<string, string> = {[FORMAT_VERSION_KEY]: String(FORMAT_VERSION)};
      if (state) {
        values[STATE_KEY] = JSON.stringify(state);
      }
      for (const [monthKey, entries] of Object.entries(months)) {
        const storageKeys = writableKeysByMonth[monthKey] ?? [toMonthStorageKey(monthKey)];
        // `entries` includes the content of every readable segment, so the others are emptied.
        storageKeys.forEach((storageKey, index) => {
          values[storageKey] = serializeMonth(index === 0 ? entries : []);
        });
      }
      await storage.setMany(values);
    },
    async deleteAllMonths() {
      await storage.removeMany((await storage.getAllKeys()).filter(isMonthStorageKey));
      writableKeysByMonth = {};
    },
  };

  return {
    async load() {
      const storedData = await readStoredData(storage);
      writableKeysByMonth = storedData.writableKeysByMonth;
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
