import {createStorage} from '../../src/services/storage/createStorage';
import type {KeyValueStorage} from '../../src/services/storage/types';
import {storageFault} from '../controls/deviceControls';

/** The real adapter, with the faults of the control panel. */
export function createBrowserStorage(): KeyValueStorage {
  const storage = createStorage();

  async function injectFault<Result>(
    fault: 'read fails' | 'write fails',
    operation: () => Promise<Result>,
  ): Promise<Result> {
    if (storageFault.getValue() === fault) {
      throw new Error(`Injected storage fault: ${fault}`);
    }
    return operation();
  }

  return {
    getAllKeys: () => injectFault('read fails', () => storage.getAllKeys()),
    getItem: key => injectFault('read fails', () => storage.getItem(key)),
    setMany: values => injectFault('write fails', () => storage.setMany(values)),
    removeMany: keys => injectFault('write fails', () => storage.removeMany(keys)),
  };
}
