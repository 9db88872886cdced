import {range} from 'd3-array';
import {estimateMedianPitch} from '../../audio/estimateMedianPitch';
import type {AudioClip} from '../../audio/types';
import {MEL_OPTIONS} from './constants';
import type {Bout} from './findBouts';

const MAX_PITCH_FRAME_COUNT = 20;
const PITCH_OPTIONS = {frameLength: MEL_OPTIONS.hopLength, minPitchHz: 200, maxPitchHz: 1500};

/** Median pitch in Hz of frames spread evenly over the bouts; 0 when none has a clear pitch. */
export function measurePitch(clip: AudioClip, bouts: Bout[]): number {
  const boutFrames = bouts.flatMap(bout => range(bout.startFrame, bout.endFrame));
  const step = Math.max(boutFrames.length / MAX_PITCH_FRAME_COUNT, 1);
  const frameStarts = range(step / 2, boutFrames.length, step).map(
    position => boutFrames[Math.floor(position)] * MEL_OPTIONS.hopLength,
  );
  return estimateMedianPitch(clip, frameStarts, PITCH_OPTIONS);
}
