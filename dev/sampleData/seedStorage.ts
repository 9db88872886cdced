import {computeChangedMonths} from '../../src/domain/diary/entryChanges';
import type {Entry} from '../../src/domain/diary/types';
import type {PersistedState} from '../../src/domain/storage/persistedState';
import {createDatabase} from '../../src/redux/persistence/createDatabase';
import type {KeyValueStorage} from '../../src/services/storage/types';

/** The content of storage before a launch. A null `state` is a fresh install. */
export type Seed = {state: PersistedState | null; entries: Entry[]};

/** The localStorage key of a seed that the preview applies at its next launch. */
export const PENDING_SEED_KEY = 'pendingSeed';

export async function seedStorage(storage: KeyValueStorage, {state, entries}: Seed): Promise<void> {
  await storage.removeMany(await storage.getAllKeys());
  if (state) {
    const database = createDatabase(storage);
    await database.load();
    await database.runExclusive(writer =>
      writer.write({state, months: computeChangedMonths({}, {added: entries})}),
    );
  }
}
