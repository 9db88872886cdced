import {getCorrectedBirthDate} from '../babies/age';
import type {BabyProfile} from '../babies/types';
import {listEntriesOfType} from '../diary/entryQueries';
import type {EntriesByMonth, WeightEntry} from '../diary/types';
import {countDaysBetween, toCalendarDate} from '../time/calendarDate';
import {computeWeightPercentile} from './weightForAge';

export type WeightPoint = {
  entry: WeightEntry;
  /** The corrected age on the day of the entry. */
  ageDays: number;
  /** Null also before a preterm baby's due date, which the WHO standard does not cover. */
  percentile: number | null;
};

export function toWeightPoint(entry: WeightEntry, baby: BabyProfile): WeightPoint {
  const signedAgeDays = countDaysBetween(
    getCorrectedBirthDate(baby),
    toCalendarDate(entry.startAt),
  );
  return {
    entry,
    ageDays: Math.max(0, signedAgeDays),
    percentile: computeWeightPercentile(baby.sex, signedAgeDays, entry.kg),
  };
}

/** Returns the baby's weights, oldest first. */
export function listWeightPoints(entriesByMonth: EntriesByMonth, baby: BabyProfile): WeightPoint[] {
  return listEntriesOfType(entriesByMonth, baby.id, 'weight').map(entry =>
    toWeightPoint(entry, baby),
  );
}
