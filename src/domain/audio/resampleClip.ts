import {sum} from 'd3-array';
import type {AudioClip} from './types';

/** Zero crossings of the sinc on each side of its centre. */
const ZERO_CROSSING_COUNT = 6;
/** Output positions are rounded to this fraction of an input sample. */
const PHASE_COUNT = 64;

/** A Hann-windowed sinc with unit gain, centred on index `center`. */
function createLowPassFilter(tapCount: number, center: number, zeroSpacing: number): number[] {
  const taps = Array.from({length: tapCount}, (_, index) => {
    const angle = (Math.PI * (index - center)) / zeroSpacing;
    const windowAngle = Math.min(Math.abs(angle) / ZERO_CROSSING_COUNT, Math.PI);
    return (angle === 0 ? 1 : Math.sin(angle) / angle) * (1 + Math.cos(windowAngle));
  });
  const gain = sum(taps);
  return taps.map(tap => tap / gain);
}

/** Converts a clip to `sampleRate` with a polyphase FIR filter. */
export function resampleClip(clip: AudioClip, sampleRate: number): AudioClip {
  if (clip.sampleRate === sampleRate) {
    return clip;
  }
  const step = clip.sampleRate / sampleRate;
  const zeroSpacing = Math.max(step, 1);
  const radius = Math.ceil(ZERO_CROSSING_COUNT * zeroSpacing);
  const tapCount = 2 * radius;
  const filters = Array.from({length: Number.isInteger(step) ? 1 : PHASE_COUNT + 1}, (_, phase) =>
    createLowPassFilter(tapCount, radius - 1 + phase / PHASE_COUNT, zeroSpacing),
  );
  const padded = new Float32Array(clip.samples.length + tapCount);
  padded.set(clip.samples, radius - 1);

  const sampleCount = Math.floor(clip.samples.length / step);
  const samples = new Float32Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    const position = index * step;
    const start = Math.floor(position);
    const taps = filters[Math.round((position - start) * PHASE_COUNT)];
    let total = 0;
    for (let tap = 0; tap < tapCount; tap++) {
      total += padded[start + tap] * taps[tap];
    }
    samples[index] = total;
  }
  return {samples, sampleRate};
}
