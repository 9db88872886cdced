import {median} from 'd3-array';
import {PitchDetector} from 'pitchy';
import type {AudioClip} from './types';

export type PitchOptions = {frameLength: number; minPitchHz: number; maxPitchHz: number};

const MIN_CLARITY = 0.7;
/**
 * An autocorrelation peak counts when it reaches this fraction of the highest one. pitchy's default
 * of 0.9 picks the octave below when a short period falls between two samples.
 */
const PEAK_THRESHOLD = 0.8;

/**
 * Median fundamental frequency in Hz of the frames that begin at the sample indices `frameStarts`,
 * or 0 when no frame has a clear pitch in range.
 */
export function estimateMedianPitch(
  {samples, sampleRate}: AudioClip,
  frameStarts: number[],
  {frameLength, minPitchHz, maxPitchHz}: PitchOptions,
): number {
  const detector = PitchDetector.forFloat32Array(frameLength);
  detector.clarityThreshold = PEAK_THRESHOLD;
  const pitchesHz = frameStarts
    .map(start => detector.findPitch(samples.subarray(start, start + frameLength), sampleRate))
    .filter(([, clarity]) => clarity >= MIN_CLARITY)
    .map(([pitchHz]) => pitchHz)
    .filter(pitchHz => pitchHz >= minPitchHz && pitchHz <= maxPitchHz);
  return median(pitchesHz) ?? 0;
}
