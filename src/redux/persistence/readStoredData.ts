import {NewerFormatError} from '../../domain/storage/errors';
import {type PersistedState, persistedStateSchema} from '../../domain/storage/persistedState';
import {FORMAT_VERSION, FORMAT_VERSION_KEY, STATE_KEY} from '../../domain/storage/storageFormat';
import type {KeyValueStorage} from '../../services/storage/types';
import {readStoredMonths, type StoredMonths} from './readStoredMonths';

export type StoredData = StoredMonths & {
  /** Null on the first launch. */
  state: PersistedState | null;
};

/** Rejects when the format version or the state cannot be read. An unreadable month is only listed. */
export async function readStoredData(storage: KeyValueStorage): Promise<StoredData> {
  const [storedVersion, stateJson, storedMonths] = await Promise.all([
    storage.getItem(FORMAT_VERSION_KEY),
    storage.getItem(STATE_KEY),
    readStoredMonths(storage),
  ]);
  if (Number(storedVersion) > FORMAT_VERSION) {
    throw new NewerFormatError(Number(storedVersion), FORMAT_VERSION);
  }
  const state = stateJson === null ? null : persistedStateSchema.parse(JSON.parse(stateJson));
  return {...storedMonths, state};
}
