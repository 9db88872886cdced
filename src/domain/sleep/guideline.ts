import sleepGuidelines from '../../assets/content/sleepGuidelines.json';
import {getCorrectedAgeWeeks, type BirthDates} from '../babies/age';

/** One age band. All bounds are inclusive. */
export type SleepGuideline = {
  minAgeWeeks: number;
  maxAgeWeeks: number;
  /** The shortest and the longest wake window, in minutes. */
  wakeMinMin: number;
  wakeMaxMin: number;
  napsMin: number;
  napsMax: number;
  totalSleepMinH: number;
  totalSleepMaxH: number;
  source: string;
};

/** Returns the band of the corrected age, or the last band beyond 52 weeks. */
export function getSleepGuideline(baby: BirthDates, now: Date): SleepGuideline {
  const ageWeeks = getCorrectedAgeWeeks(baby, now);
  return (
    sleepGuidelines.find(guideline => ageWeeks <= guideline.maxAgeWeeks) ??
    sleepGuidelines[sleepGuidelines.length - 1]
  );
}

export function getTypicalWakeMinutes({wakeMinMin, wakeMaxMin}: SleepGuideline): number {
  return (wakeMinMin + wakeMaxMin) / 2;
}
