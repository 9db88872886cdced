import {createSelector} from '@reduxjs/toolkit';
import {MILESTONES} from '../../domain/milestones/milestones';
import type {AchievementsById} from '../../domain/milestones/types';
import type {RootState} from '../types';
import {selectActiveBaby} from './babySelectors';

export const selectAchievements = createSelector(
  [(state: RootState) => state.milestones, (state: RootState) => selectActiveBaby(state).id],
  (records, activeBabyId): AchievementsById => {
    const achievements: AchievementsById = {};
    for (const {babyId, milestoneId, achievedOn, photoUri, note} of records) {
      if (babyId === activeBabyId && achievedOn !== null) {
        achievements[milestoneId] = {achievedOn, photoUri, note};
      }
    }
    return achievements;
  },
);

export function selectAchievedMilestoneCount(state: RootState): number {
  const achievements = selectAchievements(state);
  return MILESTONES.filter(({id}) => achievements[id]).length;
}
