import type {UnknownAction} from '@reduxjs/toolkit';
import type {BabyProfile} from '../../domain/babies/types';
import {computeChangedMonths, type EntryChange} from '../../domain/diary/entryChanges';
import {PERSISTED_SLICE_NAMES, type PersistedState} from '../../domain/storage/persistedState';
import {rootReducer} from '../rootReducer';
import {stateWriteFinished} from '../slices/appSlice';
import {monthsSaved} from '../slices/diarySlice';
import type {AppThunk, RootState} from '../types';

/** Changes to diary entries, and `actions` that change persisted slices. */
export type Change = EntryChange & {actions?: UnknownAction[]};

export function pickPersistedState(state: PersistedState): PersistedState {
  return Object.fromEntries(
    PERSISTED_SLICE_NAMES.map(name => [name, state[name]]),
  ) as PersistedState;
}

/** Returns the persisted slices as they will be after `actions`. */
function reducePersistedState(state: RootState, actions: UnknownAction[]): PersistedState {
  return pickPersistedState(actions.reduce<PersistedState>(rootReducer, pickPersistedState(state)));
}

/** A save that was queued behind a deletion must not bring entries back. */
function assertBabiesExist({added = [], updated = []}: EntryChange, babies: BabyProfile[]): void {
  const orphanedEntry = added
    .concat(updated)
    .find(entry => !babies.some(({id}) => id === entry.babyId));
  if (orphanedEntry) {
    throw new Error(`Entry ${orphanedEntry.id} has the unknown babyId ${orphanedEntry.babyId}`);
  }
}

/**
 * Writes a change in one transaction and then applies it to the store. When the write fails, it
 * rejects and the store is unchanged.
 *
 * Pass a function when the change depends on the state: it runs after all earlier saves.
 */
export function saveChange(change: Change | ((state: RootState) => Change)): AppThunk {
  return (dispatch, getState, {database}) =>
    database.runExclusive(async writer => {
      const state = getState();
      const {actions = [], ...entryChange} = typeof change === 'function' ? change(state) : change;
      const months = computeChangedMonths(state.diary.entriesByMonth, entryChange);
      const nextState = reducePersistedState(state, actions);
      assertBabiesExist(entryChange, nextState.babies);
      await writer.write({months, state: actions.length > 0 ? nextState : undefined});
      dispatch(monthsSaved(months));
      actions.forEach(action => dispatch(action));
    });
}

/** Writes the persisted slices after a plain dispatch. A failure sets `app.hasWriteError`. */
export function writeState(): AppThunk {
  return async (dispatch, getState, {database}) => {
    try {
      // The state is read inside the task, so a queued write never restores older data.
      await database.runExclusive(writer => writer.write({state: pickPersistedState(getState())}));
      dispatch(stateWriteFinished({hasFailed: false}));
    } catch {
      dispatch(stateWriteFinished({hasFailed: true}));
    }
  };
}
