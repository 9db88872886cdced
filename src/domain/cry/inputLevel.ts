import {scaleLinear} from 'd3-scale';

const AUDIBLE_LEVEL_DB = -50;

const levelScale = scaleLinear([-60, -10], [0, 1]).clamp(true);

/** Maps a level to the meter's range, from 0 to 1. */
export function normalizeLevel(levelDb: number): number {
  return levelScale(levelDb);
}

/** Only a hint while recording; the detector does not depend on the absolute level. */
export function isInputAudible(levelsDb: number[]): boolean {
  return levelsDb.some(levelDb => levelDb >= AUDIBLE_LEVEL_DB);
}
