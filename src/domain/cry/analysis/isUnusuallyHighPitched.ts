import type {CryFeatures} from '../types';

/** The 97th percentile of the corpus's cries, as `npm run evaluate:cry` prints it. */
const HIGH_PITCH_HZ = 660;
const SUSTAINED_CRY_RATIO = 0.7;

/** Whether the cry fills most of the clip at a pitch in the top 3% of the corpus's cries. */
export function isUnusuallyHighPitched({
  pitchHz,
  cryRatio,
}: Pick<CryFeatures, 'pitchHz' | 'cryRatio'>): boolean {
  return pitchHz >= HIGH_PITCH_HZ && cryRatio >= SUSTAINED_CRY_RATIO;
}
