import {range, sum} from 'd3-array';
import {mean} from 'simple-statistics';
import type {Spectrogram} from '../../audio/types';
import {computeLogits, TIME_STRIDE} from './computeLogits';
import {LABELS} from './loadNetworks';

// These three were chosen on the validation split: see docs/cry-detection.md.
const MIN_CRY_PROBABILITY = 0.25;
/** Factors on the odds of the labels that must most rarely count as a cry. */
const LABEL_WEIGHTS: Partial<Record<string, number>> = {
  television: 8,
  app_sound: 8,
  singing: 4,
  instrument: 4,
  cat: 4,
  siren: 4,
  laughter: 2,
};
const MIN_FRAME_LOGIT = -0.5;

/** Frame logits on each side that are averaged, because single ones flicker. */
const SMOOTHING_RADIUS = 2;

function computeCryProbability(labelLogits: number[]): number {
  const odds = LABELS.map(
    (label, index) => Math.exp(labelLogits[index]) * (LABEL_WEIGHTS[label] ?? 1),
  );
  return odds[LABELS.indexOf('cry')] / sum(odds);
}

/**
 * Whether each spectrogram frame holds crying. Pauses of up to a second, and the 0.3 s before and
 * after a bout, count as crying. No frame does when the clip as a whole is another sound.
 */
export function detectCryFrames(spectrogram: Spectrogram): boolean[] {
  const {labelLogits, frameLogits} = computeLogits(spectrogram);
  const hasCry = computeCryProbability(labelLogits) >= MIN_CRY_PROBABILITY;
  const smoothedLogits = frameLogits.map((_, index) =>
    mean(frameLogits.slice(Math.max(index - SMOOTHING_RADIUS, 0), index + SMOOTHING_RADIUS + 1)),
  );
  return range(spectrogram.frameCount).map(
    frame => hasCry && smoothedLogits[Math.floor(frame / TIME_STRIDE)] > MIN_FRAME_LOGIT,
  );
}
