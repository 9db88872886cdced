import type {AudioClip} from './types';

/**
 * Divides the sample rate by the largest whole factor that keeps it at `minSampleRate` or above.
 * A mean is a weak low-pass filter, but a cheap first stage when `resampleClip` then keeps only the
 * lower half of the band.
 */
export function decimateByAveraging(clip: AudioClip, minSampleRate: number): AudioClip {
  const factor = Math.floor(clip.sampleRate / minSampleRate);
  if (factor <= 1) {
    return clip;
  }
  const input = clip.samples;
  const sampleCount = Math.floor(input.length / factor);
  const samples = new Float32Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    let total = 0;
    for (let offset = 0; offset < factor; offset++) {
      total += input[index * factor + offset];
    }
    samples[index] = total / factor;
  }
  return {samples, sampleRate: clip.sampleRate / factor};
}
