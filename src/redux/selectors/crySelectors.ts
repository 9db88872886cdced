import {createSelector} from '@reduxjs/toolkit';
import type {CryCheckResult} from '../../domain/cry/cryCheck';
import type {CareSnapshot} from '../../domain/cry/ranking/types';
import type {CryReason, CryUsage} from '../../domain/cry/types';
import {getMonthKey} from '../../domain/diary/entryQueries';
import type {CryStatus} from '../slices/crySlice';
import type {RootState} from '../types';
import {selectActiveBaby} from './babySelectors';
import {selectEntriesByMonth, selectFeedTimer} from './diarySelectors';

export function selectCryStatus(state: RootState): CryStatus {
  return state.cry.status;
}

export function selectIsCryCheckRunning({cry}: RootState): boolean {
  return cry.status === 'recording' || cry.status === 'analyzing';
}

export function selectCryResult(state: RootState): CryCheckResult | null {
  return state.cry.result;
}

export function selectCryUsage(state: RootState): CryUsage {
  return state.cryUsage;
}

export const selectCareSnapshot = createSelector(
  [
    selectActiveBaby,
    selectEntriesByMonth,
    (state: RootState) => selectFeedTimer(state, selectActiveBaby(state).id),
  ],
  (baby, entriesByMonth, feedTimer): Omit<CareSnapshot, 'now'> => ({
    baby,
    entriesByMonth,
    feedTimer,
  }),
);

export function selectIsCryResultLogged(state: RootState, result: CryCheckResult): boolean {
  const monthEntries = selectEntriesByMonth(state)[getMonthKey(result.checkedAt)] ?? [];
  return monthEntries.some(entry => entry.id === result.id);
}

/** Returns the answer to "What helped?" for `result`. */
export function selectHelpedReason(
  state: RootState,
  result: CryCheckResult,
): CryReason | undefined {
  return state.cryFeedback.find(
    ({babyId, createdAt}) => babyId === result.babyId && createdAt === result.checkedAt,
  )?.reason;
}
