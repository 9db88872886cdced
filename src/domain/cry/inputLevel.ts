const PCM_FULL_SCALE = 32768;
const SILENCE_LEVEL_DB = -100;

/** Returns the RMS level of a 16-bit buffer in dB relative to full scale. */
export function computePcmLevelDb(samples: Int16Array): number {
  const sumOfSquares = samples.reduce((sum, sample) => sum + sample * sample, 0);
  if (sumOfSquares === 0) {
    return SILENCE_LEVEL_DB;
  }
  return 20 * Math.log10(Math.sqrt(sumOfSquares / samples.length) / PCM_FULL_SCALE);
}
