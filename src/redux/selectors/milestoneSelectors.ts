import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../types';
import {selectActiveBaby} from './babySelectors';

const selectAchievedProgress = createSelector(
  [(state: RootState) => state.milestones, selectActiveBaby],
  (records, baby) =>
    records.filter(record => record.babyId === baby.id && record.achievedOn !== null),
);

export function selectAchievedMilestoneCount(state: RootState): number {
  return selectAchievedProgress(state).length;
}
