import {createAction} from '@reduxjs/toolkit';
import type {PersistedState} from '../domain/storage/persistedState';
import type {AppStatus} from '../services/device/types';

/** Dispatched once, after the stored data has loaded. */
export const appLaunched = createAction('app/launched');

export const appStatusChanged = createAction<AppStatus>('app/statusChanged');

/** Resets every slice except the entitlement and the tracking answer. */
export const allDataDeleted = createAction('app/allDataDeleted');

/** Replaces whole persisted slices, as a restore does. */
export const persistedSlicesReplaced = createAction<Partial<PersistedState>>(
  'app/persistedSlicesReplaced',
);

/** The payload is the baby's id. Every slice with per-baby records handles it. */
export const babyRemoved = createAction<string>('app/babyRemoved');
