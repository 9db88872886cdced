import type {FeedTimer} from '../../diary/types';
import type {DiarySnapshot} from '../../sleep/types';
import type {CryFeatures, CryFeedback, CryReason, ReasonScores} from '../types';

/** The needs that the diary records, named after their entry types. */
export const NEEDS = ['feed', 'sleep', 'diaper'] as const;
export type Need = (typeof NEEDS)[number];

export const REASON_BY_NEED = {feed: 'hunger', sleep: 'tired', diaper: 'discomfort'} as const;

/** `feedTimer` is this baby's running breast feed, if there is one. */
export type CareSnapshot = DiarySnapshot & {feedTimer: FeedTimer | null};

/** `feedback` may hold the answers of all babies. */
export type RankingInput = CareSnapshot & {features: CryFeatures; feedback: CryFeedback[]};

/** A non-negative factor per reason. The scores are the normalised product of the terms. */
export type ReasonWeights = Record<CryReason, number>;

/**
 * `minutes` counts from the start of the last feed or diaper, or from waking. While a timer is
 * `running`, it counts from the start of that feed or sleep. A `stale` time is too old to use.
 */
export type ElapsedTime =
  {status: 'recent' | 'running' | 'stale'; minutes: number} | {status: 'unlogged'};
export type ElapsedTimes = Record<Need, ElapsedTime>;

/** A null descriptor could not be measured in the clip and did not affect the scores. */
export type SoundEvidence = {
  loudness: 'soft' | 'moderate' | 'loud';
  pitch: 'low' | 'mid' | 'high' | null;
  rhythm: 'uneven' | 'mixed' | 'regular' | null;
  pauses: 'short' | 'medium' | 'long' | null;
};

export type NeedEvidence = {
  need: Need;
  elapsedMinutes: number;
  /** The usual time between feeds or diapers, or the usual wake window. */
  usualMinutes: number;
  /** Whether `usualMinutes` comes from this baby's diary or is typical for the age. */
  usualSource: 'baby' | 'age';
};

/** `reason` was the most frequent of this baby's last `answerCount` answers to "What helped?". */
export type FeedbackEvidence = {reason: CryReason; helpedCount: number; answerCount: number};

export type RankingEvidence = {
  sound: SoundEvidence;
  /** The needs that affected the scores, highest score first. Empty without diary evidence. */
  needs: NeedEvidence[];
  feedback: FeedbackEvidence | null;
  /** Whether the age and the hour raised the score of colic. */
  isColicPeak: boolean;
};

export type ReasonRanking = {
  scores: ReasonScores;
  topReason: CryReason;
  secondReason: CryReason;
  confidence: 'likely' | 'possibly';
  evidence: RankingEvidence;
};
