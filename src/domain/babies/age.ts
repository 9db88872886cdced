import {daysInWeek} from 'date-fns/constants';
import {countDaysBetween, toCalendarDate} from '../time/calendarDate';
import type {CalendarDate} from '../time/types';
import type {BabyProfile} from './types';

export type BirthDates = Pick<BabyProfile, 'birthDate' | 'dueDate'>;

/** A birth more than 3 weeks before the due date is before 37 weeks of gestation. */
const PRETERM_THRESHOLD_DAYS = 21;

/** Returns the date on which the corrected age is zero: `dueDate` if preterm, else `birthDate`. */
export function getCorrectedBirthDate({birthDate, dueDate}: BirthDates): CalendarDate {
  const isPreterm =
    dueDate !== null && countDaysBetween(birthDate, dueDate) > PRETERM_THRESHOLD_DAYS;
  return isPreterm ? dueDate : birthDate;
}

export function hasCorrectedAge(baby: BirthDates): boolean {
  return getCorrectedBirthDate(baby) !== baby.birthDate;
}

/** Returns the chronological age in calendar days, never below zero. */
export function getAgeDays(baby: BirthDates, time: Date): number {
  return Math.max(0, countDaysBetween(baby.birthDate, toCalendarDate(time)));
}

/** Returns the age used for sleep, milestones and growth, never below zero. */
export function getCorrectedAgeDays(baby: BirthDates, time: Date): number {
  return Math.max(0, countDaysBetween(getCorrectedBirthDate(baby), toCalendarDate(time)));
}

export function getAgeWeeks(baby: BirthDates, time: Date): number {
  return Math.floor(getAgeDays(baby, time) / daysInWeek);
}

export function getCorrectedAgeWeeks(baby: BirthDates, time: Date): number {
  return Math.floor(getCorrectedAgeDays(baby, time) / daysInWeek);
}
