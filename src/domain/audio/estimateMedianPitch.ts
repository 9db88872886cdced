import {median} from 'd3-array';
import {PitchDetector} from 'pitchy';
import {resampleClip} from './resampleClip';
import type {AudioClip} from './types';

export type PitchOptions = {frameLength: number; minPitchHz: number; maxPitchHz: number};

const MIN_CLARITY = 0.7;
/**
 * An autocorrelation peak counts when it reaches this fraction of the highest one. pitchy's default
 * of 0.9 mistakes a strong second or third harmonic for the pitch.
 */
const PEAK_THRESHOLD = 0.95;
/** Without it, a short period falls between two samples and the octave below has the higher peak. */
const OVERSAMPLING_FACTOR = 3;

/**
 * Median fundamental frequency in Hz of the frames that begin at the sample indices `frameStarts`,
 * or 0 when no frame has a clear pitch in range.
 */
export function estimateMedianPitch(
  {samples, sampleRate}: AudioClip,
  frameStarts: number[],
  {frameLength, minPitchHz, maxPitchHz}: PitchOptions,
): number {
  const detector = PitchDetector.forFloat32Array(frameLength * OVERSAMPLING_FACTOR);
  detector.clarityThreshold = PEAK_THRESHOLD;
  const pitchesHz = frameStarts
    .map(start => ({samples: samples.subarray(start, start + frameLength), sampleRate}))
    .map(frame => resampleClip(frame, sampleRate * OVERSAMPLING_FACTOR))
    .map(frame => detector.findPitch(frame.samples, frame.sampleRate))
    .filter(([, clarity]) => clarity >= MIN_CLARITY)
    .map(([pitchHz]) => pitchHz)
    .filter(pitchHz => pitchHz >= minPitchHz && pitchHz <= maxPitchHz);
  return median(pitchesHz) ?? 0;
}
