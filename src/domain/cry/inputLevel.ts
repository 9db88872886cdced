import {scaleLinear} from 'd3-scale';

const PCM_FULL_SCALE = 32768;
const SILENCE_LEVEL_DB = -100;
const AUDIBLE_LEVEL_DB = -50;

const levelScale = scaleLinear([-60, -10], [0, 1]).clamp(true);

/** Returns the RMS level of a 16-bit buffer in dB relative to full scale. */
export function computePcmLevelDb(samples: Int16Array): number {
  const sumOfSquares = samples.reduce((sum, sample) => sum + sample * sample, 0);
  if (sumOfSquares === 0) {
    return SILENCE_LEVEL_DB;
  }
  return 20 * Math.log10(Math.sqrt(sumOfSquares / samples.length) / PCM_FULL_SCALE);
}

/** Maps a level to the meter's range, from 0 to 1. */
export function normalizeLevel(levelDb: number): number {
  return levelScale(levelDb);
}

/** Only a hint while recording; the detector does not depend on the absolute level. */
export function isInputAudible(levelsDb: number[]): boolean {
  return levelsDb.some(levelDb => levelDb >= AUDIBLE_LEVEL_DB);
}
