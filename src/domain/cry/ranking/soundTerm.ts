import type {CryFeatures} from '../types';
import type {ReasonWeights, SoundEvidence} from './types';

type FeatureRange = {low: number; high: number};

// Each range is centred near the median of the training cries and holds most of them.
const LOUDNESS_RANGE_DB = {low: -32, high: -10};
const PITCH_RANGE_HZ = {low: 320, high: 540};
const REGULARITY_RANGE = {low: 0.25, high: 0.95};
const PAUSE_RANGE_SECONDS = {low: 0.1, high: 0.7};

/** A clip without a pause is a sustained cry from this `cryRatio`, and one brief bout below it. */
const MIN_UNBROKEN_CRY_RATIO = 0.7;

/** A cry that favours no reason. */
export const NEUTRAL_FEATURES: CryFeatures = {
  rmsDb: (LOUDNESS_RANGE_DB.low + LOUDNESS_RANGE_DB.high) / 2,
  pitchHz: (PITCH_RANGE_HZ.low + PITCH_RANGE_HZ.high) / 2,
  boutRegularity: (REGULARITY_RANGE.low + REGULARITY_RANGE.high) / 2,
  meanPauseSeconds: (PAUSE_RANGE_SECONDS.low + PAUSE_RANGE_SECONDS.high) / 2,
  pauseRateHz: 0.6,
  cryRatio: 1,
};

/** Maps `low` to -1 and `high` to 1, and clamps beyond them. */
function normalizeFeature(value: number, {low, high}: FeatureRange): number {
  return Math.max(-1, Math.min(1, (2 * value - low - high) / (high - low)));
}

function describeLevel<const Label>(level: number, labels: [Label, Label, Label]): Label {
  return labels[Math.round(level) + 1];
}

/**
 * A small prior, not a trained model: sustained, high-pitched crying favours discomfort and colic;
 * intermittent, soft crying favours attention and tiredness; regular bouts favour hunger.
 * Loudness counts least, because it also depends on the distance to the phone.
 */
export function computeSoundTerm(features: CryFeatures): {
  weights: ReasonWeights;
  evidence: SoundEvidence;
} {
  const {rmsDb, pitchHz, boutRegularity, meanPauseSeconds, cryRatio} = features;
  const loudness = normalizeFeature(rmsDb, LOUDNESS_RANGE_DB);
  const pitch = pitchHz === 0 ? null : normalizeFeature(pitchHz, PITCH_RANGE_HZ);
  const rhythm =
    boutRegularity === null ? null : normalizeFeature(boutRegularity, REGULARITY_RANGE);
  const isBriefBout = meanPauseSeconds === 0 && cryRatio < MIN_UNBROKEN_CRY_RATIO;
  const pauses = isBriefBout ? null : normalizeFeature(meanPauseSeconds, PAUSE_RANGE_SECONDS);

  const intensity = 0.5 * (pitch ?? 0) - 0.4 * (pauses ?? 0) + 0.1 * loudness;
  return {
    weights: {
      hunger: Math.exp(0.1 * (rhythm ?? 0)),
      discomfort: Math.exp(0.6 * intensity),
      colic: Math.exp(0.8 * intensity),
      tired: Math.exp(-0.3 * intensity),
      attention: Math.exp(-0.6 * intensity),
    },
    evidence: {
      loudness: describeLevel(loudness, ['soft', 'moderate', 'loud']),
      pitch: pitch === null ? null : describeLevel(pitch, ['low', 'mid', 'high']),
      rhythm: rhythm === null ? null : describeLevel(rhythm, ['uneven', 'mixed', 'regular']),
      pauses: pauses === null ? null : describeLevel(pauses, ['short', 'medium', 'long']),
    },
  };
}
