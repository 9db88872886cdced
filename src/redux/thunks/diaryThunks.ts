import {nanoid} from '@reduxjs/toolkit';
import {millisecondsInMinute} from 'date-fns/constants';
import {closeSleep, isRunningSleep} from '../../domain/diary/runningSleep';
import type {DiaperKind, Entry, EntryDraft} from '../../domain/diary/types';
import {selectRunningSleep} from '../selectors/diarySelectors';
import type {AppThunk, RootState} from '../types';
import {type Change, saveChange} from './storageThunks';

export type ReversibleChange = {change: Change; inverse: Change};

/** Resolves to the change that undoes the thunk, or to null when it changed nothing. */
export type UndoableThunk = AppThunk<Promise<Change | null>>;

/** A sleep that starts this close to the running one is a repeated tap. */
const REPEATED_START_MS = millisecondsInMinute;

export function saveReversibleChange(
  planChange: (state: RootState) => ReversibleChange | null,
): UndoableThunk {
  return async dispatch => {
    let inverse: Change | null = null;
    await dispatch(
      saveChange(state => {
        const plan = planChange(state);
        inverse = plan?.inverse ?? null;
        return plan?.change ?? {};
      }),
    );
    return inverse;
  };
}

export function createEntry(babyId: string, draft: EntryDraft): Entry {
  return {...draft, id: nanoid(), babyId, updatedAt: new Date().toISOString()};
}

/** A baby has at most one running sleep, so saving a second one closes the first. */
function planSleepClosure(state: RootState, entry: Entry): ReversibleChange {
  const sleep = isRunningSleep(entry) ? selectRunningSleep(state, entry.babyId) : null;
  if (!sleep || sleep.id === entry.id) {
    return {change: {}, inverse: {}};
  }
  const now = new Date();
  const endTime = entry.startAt > sleep.startAt ? new Date(entry.startAt) : now;
  return {change: {updated: [closeSleep(sleep, endTime, now)]}, inverse: {updated: [sleep]}};
}

function planAddition(state: RootState, babyId: string, draft: EntryDraft): ReversibleChange {
  const entry = createEntry(babyId, draft);
  const {change, inverse} = planSleepClosure(state, entry);
  return {change: {...change, added: [entry]}, inverse: {...inverse, deletedIds: [entry.id]}};
}

/** `draft` must pass `validateEntry`. */
export function addEntry(babyId: string, draft: EntryDraft): UndoableThunk {
  return saveReversibleChange(state => planAddition(state, babyId, draft));
}

/** `draft` must pass `validateEntry`. */
export function updateEntry({id, babyId}: Entry, draft: EntryDraft): AppThunk {
  return saveChange(state => {
    const entry = {...draft, id, babyId, updatedAt: new Date().toISOString()};
    const {updated: closedSleeps = []} = planSleepClosure(state, entry).change;
    return {updated: [...closedSleeps, entry]};
  });
}

export function deleteEntry(entryId: string): AppThunk {
  return saveChange({deletedIds: [entryId]});
}

/** Closes the running sleep, if any. Rejects with OverlongSleepError when that needs an end time. */
export function startSleep(babyId: string, startTime = new Date()): UndoableThunk {
  return saveReversibleChange(state => {
    const sleep = selectRunningSleep(state, babyId);
    if (sleep && Math.abs(startTime.getTime() - Date.parse(sleep.startAt)) < REPEATED_START_MS) {
      return null;
    }
    const startAt = startTime.toISOString();
    return planAddition(state, babyId, {type: 'sleep', startAt, endAt: null, note: null});
  });
}

/** Rejects with OverlongSleepError when the running sleep needs an end time. */
export function stopSleep(babyId: string): UndoableThunk {
  return saveReversibleChange(state => {
    const sleep = selectRunningSleep(state, babyId);
    const now = new Date();
    return sleep && {change: {updated: [closeSleep(sleep, now, now)]}, inverse: {updated: [sleep]}};
  });
}

export function logDiaper(babyId: string, kind: DiaperKind, time = new Date()): UndoableThunk {
  const startAt = time.toISOString();
  return addEntry(babyId, {type: 'diaper', kind, startAt, endAt: null, note: null});
}

export function logBottle(babyId: string, amountMl: number, time = new Date()): UndoableThunk {
  return addEntry(babyId, {
    type: 'feed',
    startAt: time.toISOString(),
    endAt: null,
    note: null,
    method: 'bottle',
    side: null,
    amountMl,
    leftDurationSeconds: null,
    rightDurationSeconds: null,
  });
}
