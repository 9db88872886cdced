import {quantileSorted} from 'd3-array';
import {convertPowerToDb} from '../../audio/levels';
import type {Spectrogram} from '../../audio/types';
import {FRAME_RATE} from './constants';

/** One vocalization between two breaths. `endFrame` is exclusive. */
export type Bout = {startFrame: number; endFrame: number};

/** About 340 Hz. Lower bands hold hum and adult voices, but little of an infant's cry. */
const FIRST_CRY_BAND = 10;
const MIN_PAUSE_DEPTH_DB = 6;
const MAX_PAUSE_DEPTH_DB = 18;
const MIN_PAUSE_FRAMES = 0.1 * FRAME_RATE;
const MIN_BOUT_FRAMES = 0.1 * FRAME_RATE;

function computeFrameLevelsDb({power, frameCount, bandCount}: Spectrogram): number[] {
  const levelsDb: number[] = [];
  for (let frame = 0; frame < frameCount; frame++) {
    let framePower = 0;
    for (let band = FIRST_CRY_BAND; band < bandCount; band++) {
      framePower += power[frame * bandCount + band];
    }
    levelsDb.push(convertPowerToDb(framePower));
  }
  return levelsDb;
}

/** Halfway between the loud and the quiet frames, so that it follows gain and background noise. */
function computeThresholdDb(levelsDb: number[]): number {
  const sortedDb = [...levelsDb].sort((left, right) => left - right);
  const floorDb = quantileSorted(sortedDb, 0.05) ?? 0;
  const peakDb = quantileSorted(sortedDb, 0.9) ?? 0;
  const depthDb = (peakDb - floorDb) / 2;
  return peakDb - Math.min(Math.max(depthDb, MIN_PAUSE_DEPTH_DB), MAX_PAUSE_DEPTH_DB);
}

/** Finds the runs of loud frames that overlap the detector's `cryFrames`. */
export function findBouts(spectrogram: Spectrogram, cryFrames: boolean[]): Bout[] {
  const levelsDb = computeFrameLevelsDb(spectrogram);
  const thresholdDb = computeThresholdDb(levelsDb.filter((_, frame) => cryFrames[frame]));
  const runs: Bout[] = [];
  levelsDb.forEach((levelDb, frame) => {
    if (levelDb < thresholdDb) {
      return;
    }
    const lastRun = runs[runs.length - 1];
    if (lastRun && frame - lastRun.endFrame < MIN_PAUSE_FRAMES) {
      lastRun.endFrame = frame + 1;
    } else {
      runs.push({startFrame: frame, endFrame: frame + 1});
    }
  });
  return runs.filter(
    ({startFrame, endFrame}) =>
      endFrame - startFrame >= MIN_BOUT_FRAMES &&
      cryFrames.slice(startFrame, endFrame).includes(true),
  );
}
