import {configureStore, createListenerMiddleware, type Store} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import {PERSISTED_SLICE_NAMES} from '../domain/storage/persistedState';
import {STATE_KEY} from '../domain/storage/storageFormat';
import type {Services} from '../services/types';
import {startListeners} from './listeners';
import type {Database} from './persistence/createDatabase';
import type {StoredData} from './persistence/readStoredData';
import {rootReducer} from './rootReducer';
import {diaryLoaded} from './slices/diarySlice';
import {writeState} from './thunks/storageThunks';
import type {AppDispatch, RootState, ThunkExtra} from './types';

export type AppStore = Store<RootState> & {dispatch: AppDispatch};

/**
 * Creates the store from data that `database.load()` has already read. redux-persist never reads
 * by itself, because it overwrites the stored state after a failed or slow read.
 */
export async function createStore(
  services: Services,
  database: Database,
  storedData: StoredData,
): Promise<AppStore> {
  const extra: ThunkExtra = {...services, database};
  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch, ThunkExtra>({extra});
  const persistConfig = {
    key: STATE_KEY,
    whitelist: PERSISTED_SLICE_NAMES,
    timeout: 0,
    serialize: false,
    deserialize: false,
    storage: {
      getItem: async () => storedData.state,
      setItem: () => store.dispatch(writeState()),
      removeItem: () => Promise.reject(new Error('Use deleteAllData() instead of purge()')),
    },
  };

  const store: AppStore = configureStore({
    reducer: persistReducer<RootState>(persistConfig, rootReducer),
    middleware: getDefaultMiddleware =>
      // Both development checks walk the whole diary on every action.
      getDefaultMiddleware({
        thunk: {extraArgument: extra},
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware.middleware),
  });

  store.dispatch(diaryLoaded(storedData));
  await new Promise<void>(resolve => persistStore(store, null, resolve));
  startListeners(listenerMiddleware.startListening);
  return store;
}
