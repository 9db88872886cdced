import {differenceInMonths} from 'date-fns/differenceInMonths';
import milestones from '../../assets/content/milestones.json';
import {type BirthDates, getCorrectedBirthDate} from '../babies/age';
import {getDayStart} from '../time/calendarDate';
import type {AchievementsById, Milestone} from './types';

/** In stage order. */
export const MILESTONES: Milestone[] = milestones;

const FOLLOWING_MILESTONE_COUNT = 2;
const MIN_COLLAPSED_COUNT = 2;

export type NextMilestones = {
  next: Milestone;
  following: Milestone[];
  /** False when the baby is past the expected month of every unmarked stage. */
  isUpcoming: boolean;
};

export function getMilestone(milestoneId: string): Milestone {
  const milestone = MILESTONES.find(({id}) => id === milestoneId);
  if (!milestone) {
    throw new Error(`Unknown milestoneId "${milestoneId}"`);
  }
  return milestone;
}

/**
 * Returns the first unmarked stages whose expected month is after the corrected age. Without any,
 * it returns the earliest unmarked stages, and null when every stage is achieved.
 */
export function findNextMilestones(
  achievements: AchievementsById,
  baby: BirthDates,
  now: Date,
): NextMilestones | null {
  const ageMonths = differenceInMonths(now, getDayStart(getCorrectedBirthDate(baby)));
  const unmarked = MILESTONES.filter(({id}) => !achievements[id]);
  const upcoming = unmarked.filter(({expectedMonth}) => expectedMonth > ageMonths);
  const isUpcoming = upcoming.length > 0;
  const [next, ...later] = isUpcoming ? upcoming : unmarked;
  return next ? {next, following: later.slice(0, FOLLOWING_MILESTONE_COUNT), isUpcoming} : null;
}

/** Counts the leading achieved stages that the list collapses. The last of them stays visible. */
export function countCollapsedMilestones(achievements: AchievementsById): number {
  const count = MILESTONES.findIndex(({id}) => !achievements[id]) - 1;
  return count >= MIN_COLLAPSED_COUNT ? count : 0;
}
