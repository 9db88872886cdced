import {useEffect, useState} from 'react';
import {useServices} from '../context/ServicesContext';
import {NewerFormatError} from '../domain/storage/errors';
import {appLaunched, appStatusChanged} from '../redux/actions';
import {createDatabase} from '../redux/persistence/createDatabase';
import {type AppStore, createStore} from '../redux/store';
import type {Services} from '../services/types';

const SLOW_LOAD_THRESHOLD_MS = 8000;

type LoadState =
  {status: 'loading' | 'slow' | 'unreadable' | 'newerFormat'} | {status: 'ready'; store: AppStore};

// Android remounts the App in the same runtime when it recreates the activity. The first store's
// listeners and players are still running then, so the new tree must use that store.
const storesByServices = new WeakMap<Services, AppStore>();

/** Reads the stored data and creates the store. No store exists, so nothing is written, until a read succeeds. */
export function useStoreLoader(): {loadState: LoadState; retry: () => void} {
  const services = useServices();
  const [loadState, setLoadState] = useState<LoadState>({status: 'loading'});
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const existingStore = storesByServices.get(services);
    if (existingStore) {
      setLoadState({status: 'ready', store: existingStore});
      return undefined;
    }

    let isCurrentAttempt = true;
    const slowTimeout = setTimeout(() => setLoadState({status: 'slow'}), SLOW_LOAD_THRESHOLD_MS);

    async function loadStore(): Promise<void> {
      const database = createDatabase(services.storage);
      const storedData = await database.load().finally(() => clearTimeout(slowTimeout));
      // A second store, made from a superseded read, would write stale data.
      if (!isCurrentAttempt) {
        return;
      }
      const store = await createStore(services, database, storedData);
      storesByServices.set(services, store);
      store.dispatch(appLaunched());
      services.device.onAppStatusChange(status => store.dispatch(appStatusChanged(status)));
      setLoadState({status: 'ready', store});
    }

    loadStore().catch((error: unknown) => {
      if (isCurrentAttempt) {
        setLoadState({status: error instanceof NewerFormatError ? 'newerFormat' : 'unreadable'});
      }
    });

    return () => {
      isCurrentAttempt = false;
      clearTimeout(slowTimeout);
    };
  }, [services, attemptCount]);

  function retry(): void {
    setLoadState({status: 'loading'});
    setAttemptCount(attemptCount + 1);
  }

  return {loadState, retry};
}
