import {closeSleep} from '../../domain/diary/runningSleep';
import {selectRunningSleep} from '../selectors/diarySelectors';
import {babyUpdated} from '../slices/babiesSlice';
import type {AppThunk} from '../types';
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
