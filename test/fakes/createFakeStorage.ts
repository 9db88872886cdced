import type {KeyValueStorage} from '../../src/services/storage/types';

export type FakeStorage = KeyValueStorage & {
  values: Map<string, string>;
  isReadFailing: boolean;
  isWriteFailing: boolean;
};

export function createFakeStorage(): FakeStorage {
  function throwIf(isFailing: boolean, operation: string): void {
    if (isFailing) {
      throw new Error(`Injected ${operation} failure`);
    }
  }

  const storage: FakeStorage = {
    values: new Map(),
    isReadFailing: false,
    isWriteFailing: false,
    async getAllKeys() {
      throwIf(storage.isReadFailing, 'read');
      return [...storage.values.keys()];
    },
    async getItem(key) {
      throwIf(storage.isReadFailing, 'read');
      return storage.values.get(key) ?? null;
    },
    async setMany(values) {
      throwIf(storage.isWriteFailing, 'write');
      Object.entries(values).forEach(([key, value]) => storage.values.set(key, value));
    },
    async removeMany(keys) {
      throwIf(storage.isWriteFailing, 'write');
      keys.forEach(key => storage.values.delete(key));
    },
  };
  return storage;
}
