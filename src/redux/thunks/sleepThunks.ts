import {closeSleep, isOverlongSleep} from '../../domain/diary/runningSleep';
import {selectRunningSleep} from '../selectors/diarySelectors';
import {babyUpdated} from '../slices/babiesSlice';
import type {AppThunk} from '../types';
import {saveReversibleChange, type UndoableThunk} from './diaryThunks';
import {saveChange} from './storageThunks';

/**
 * Ends the running sleep at `wakeTime`, or else stores the time without a sleep entry.
 * Rejects with OverlongSleepError when the running sleep needs an end time.
 */
export function saveWakeTime(babyId: string, wakeTime: Date): AppThunk {
  return saveChange(state => {
    const now = new Date();
    const sleep = selectRunningSleep(state, babyId);
    if (sleep) {
      return {updated: [closeSleep(sleep, wakeTime, now)]};
    }
    const update = {id: babyId, lastWakeAt: wakeTime.toISOString(), updatedAt: now.toISOString()};
    return {actions: [babyUpdated(update)]};
  });
}

/** Ends the sleep that was running at `wakeTime`. One that needs an end time is left to its editor. */
export function stopInterruptedSleep(babyId: string, wakeTime: Date): UndoableThunk {
  return saveReversibleChange(state => {
    const now = new Date();
    const sleep = selectRunningSleep(state, babyId);
    if (!sleep || new Date(sleep.startAt) >= wakeTime || isOverlongSleep(sleep, now)) {
      return null;
    }
    return {change: {updated: [closeSleep(sleep, wakeTime, now)]}, inverse: {updated: [sleep]}};
  });
}
