import {subHours} from 'date-fns/subHours';
import {listEntriesInRange} from '../diary/entryQueries';
import {isFever} from '../diary/temperatureAdvice';
import type {EntriesByMonth, TemperatureEntry} from '../diary/types';

const RECENT_FEVER_HOURS = 24;

/** Returns the latest fever reading of the last 24 hours, even if a lower reading followed it. */
export function findRecentFever(
  entriesByMonth: EntriesByMonth,
  babyId: string,
  now: Date,
): TemperatureEntry | undefined {
  const rangeEnd = new Date(now.getTime() + 1);
  return listEntriesInRange(entriesByMonth, babyId, subHours(now, RECENT_FEVER_HOURS), rangeEnd)
    .filter(entry => entry.type === 'temperature')
    .findLast(entry => isFever(entry.celsius));
}
