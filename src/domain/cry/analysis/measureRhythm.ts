import {deviation, mean, pairs} from 'd3-array';
import type {CryFeatures} from '../types';
import {FRAME_RATE} from './constants';
import type {Bout} from './findBouts';

type Rhythm = Pick<CryFeatures, 'pauseRateHz' | 'meanPauseSeconds' | 'boutRegularity'>;

/** 1 minus the coefficient of variation of the intervals between onsets; null below 2 intervals. */
function computeBoutRegularity(bouts: Bout[]): number | null {
  // A bout at frame 0 began before the recording, so its onset is unknown.
  const onsets = bouts.map(bout => bout.startFrame).filter(frame => frame > 0);
  const intervals = pairs(onsets, (previous, next) => next - previous);
  const intervalDeviation = deviation(intervals);
  const meanInterval = mean(intervals);
  if (intervalDeviation === undefined || meanInterval === undefined) {
    return null;
  }
  return Math.max(1 - intervalDeviation / meanInterval, 0);
}

/** A pause is the interval between two bouts; silence at either end of the clip is not one. */
export function measureRhythm(bouts: Bout[], durationSeconds: number): Rhythm {
  const pausesSeconds = pairs(
    bouts,
    (previous, next) => (next.startFrame - previous.endFrame) / FRAME_RATE,
  );
  return {
    pauseRateHz: pausesSeconds.length / durationSeconds,
    meanPauseSeconds: mean(pausesSeconds) ?? 0,
    boutRegularity: computeBoutRegularity(bouts),
  };
}
