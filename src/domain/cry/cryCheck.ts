import {subHours} from 'date-fns/subHours';
import {listEntriesInRange} from '../diary/entryQueries';
import {isFever} from '../diary/temperatureAdvice';
import type {CryEntry, EntriesByMonth, TemperatureEntry} from '../diary/types';
import type {Instant} from '../time/types';
import type {ReasonRanking} from './ranking/types';
import {type CryFeatures, storedCryFeaturesSchema} from './types';

export const CLIP_DURATION_SECONDS = 5;

const RECENT_FEVER_HOURS = 24;

/** The outcome of a check that found crying. It holds no audio. */
export type CryCheckResult = {
  /** Also the id of the diary entry, so logging twice stores one entry. */
  id: string;
  babyId: string;
  checkedAt: Instant;
  features: CryFeatures;
  ranking: ReasonRanking;
};

export function createCryEntry(
  {id, babyId, checkedAt, features, ranking}: CryCheckResult,
  now: Date,
): CryEntry {
  return {
    id,
    babyId,
    type: 'cry',
    startAt: checkedAt,
    endAt: null,
    note: null,
    updatedAt: now.toISOString(),
    topReason: ranking.topReason,
    scores: ranking.scores,
    features: storedCryFeaturesSchema.parse(features),
  };
}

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
