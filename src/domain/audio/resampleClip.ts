import {sum} from 'd3-array';
import type {AudioClip} from './types';
import {BLOCK_SIZE, splitIntoBlocks, type WeightBlock} from './weightBlocks';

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
  const tapCount = Math.ceil((2 * radius) / BLOCK_SIZE) * BLOCK_SIZE;
  const filtersByPhase: WeightBlock[][] = [];
  const padded = new Float32Array(clip.samples.length + tapCount);
  padded.set(clip.samples, radius - 1);

  const sampleCount = Math.floor(clip.samples.length / step);
  const samples = new Float32Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    const position = index * step;
    const start = Math.floor(position);
    const phase = Math.round((position - start) * PHASE_COUNT);
    filtersByPhase[phase] ??= splitIntoBlocks(
      createLowPassFilter(tapCount, radius - 1 + phase / PHASE_COUNT, zeroSpacing),
    );
    const blocks = filtersByPhase[phase];
    let total = 0;
    for (let block = 0; block < blocks.length; block++) {
      const {w0, w1, w2, w3, w4, w5, w6, w7} = blocks[block];
      const offset = start + block * BLOCK_SIZE;
      total +=
        w0 * padded[offset] +
        w1 * padded[offset + 1] +
        w2 * padded[offset + 2] +
        w3 * padded[offset + 3] +
        w4 * padded[offset + 4] +
        w5 * padded[offset + 5] +
        w6 * padded[offset + 6] +
        w7 * padded[offset + 7];
    }
    samples[index] = total;
  }
  return {samples, sampleRate};
}
