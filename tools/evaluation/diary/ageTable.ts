import {millisecondsInWeek} from 'date-fns/constants';
import type {Need} from '../../../src/domain/cry/ranking/types';
import {BIRTH_MS} from './loadDiaries';

/** The baselines' intervals in minutes. They are fixed, and independent of the app's guideline. */
const AGE_TABLE = [
  {minAgeWeeks: 0, sleep: 47.5, feed: 150, diaper: 180},
  {minAgeWeeks: 4, sleep: 75, feed: 180, diaper: 180},
  {minAgeWeeks: 12, sleep: 97.5, feed: 180, diaper: 180},
  {minAgeWeeks: 22, sleep: 150, feed: 210, diaper: 180},
  {minAgeWeeks: 31, sleep: 180, feed: 240, diaper: 180},
  {minAgeWeeks: 44, sleep: 210, feed: 240, diaper: 180},
];

export function getAgeTableMinutes(need: Need, timeMs: number): number {
  const ageWeeks = (timeMs - BIRTH_MS) / millisecondsInWeek;
  return (AGE_TABLE.findLast(row => ageWeeks >= row.minAgeWeeks) ?? AGE_TABLE[0])[need];
}
