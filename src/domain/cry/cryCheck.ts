import type {CryEntry} from '../diary/types';
import type {Instant} from '../time/types';
import type {ReasonRanking} from './ranking/types';
import {type CryFeatures, storedCryFeaturesSchema} from './types';

export const CLIP_DURATION_SECONDS = 5;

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
