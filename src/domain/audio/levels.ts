/** The level reported for digital silence. */
export const SILENCE_DB = -120;

export function convertPowerToDb(power: number): number {
  return Math.max(10 * Math.log10(power), SILENCE_DB);
}

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

/** Root-mean-square level in dB relative to full scale. */
export function computeRmsDb(samples: Float32Array): number {
  const sampleCount = samples.length;
  let energy = 0;
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index];
    energy += sample * sample;
  }
  return convertPowerToDb(energy / Math.max(sampleCount, 1));
}
