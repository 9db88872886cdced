import type {BabyProfile} from '../babies/types';
import {findLatestEntry} from '../diary/entryQueries';
import {computePeriodSummary, type PeriodSummary} from '../diary/summaries';
import type {EntriesByMonth, MedicineEntry, TemperatureEntry} from '../diary/types';
import {toWeightPoint, type WeightPoint} from '../growth/weightHistory';
import {toCalendarDate} from '../time/calendarDate';

export const SUMMARY_DAY_COUNTS = [7, 14, 30];

export type DoctorSummary = PeriodSummary & {
  /** The lists are oldest first. */
  temperatures: TemperatureEntry[];
  medicines: MedicineEntry[];
  /** The weights of the period, preceded by the last one before it. */
  weights: WeightPoint[];
  isEmpty: boolean;
};

/** Summarizes the `dayCount` days that end today. */
export function computeDoctorSummary(
  entriesByMonth: EntriesByMonth,
  baby: BabyProfile,
  dayCount: number,
  now: Date,
): DoctorSummary {
  const period = computePeriodSummary(entriesByMonth, baby.id, toCalendarDate(now), dayCount, now);
  const entries = period.days.flatMap(day => day.entries);
  const periodStartAt = new Date(period.days[0].startMs).toISOString();
  const earlierWeight = findLatestEntry(
    entriesByMonth,
    baby.id,
    'weight',
    entry => entry.startAt < periodStartAt,
  );
  const weights = entries.filter(entry => entry.type === 'weight');
  return {
    ...period,
    temperatures: entries.filter(entry => entry.type === 'temperature'),
    medicines: entries.filter(entry => entry.type === 'medicine'),
    weights: (earlierWeight ? [earlierWeight, ...weights] : weights).map(entry =>
      toWeightPoint(entry, baby),
    ),
    isEmpty: entries.length === 0,
  };
}
