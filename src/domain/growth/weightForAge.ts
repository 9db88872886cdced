import {scaleLinear} from 'd3-scale';
import {errorFunction} from 'simple-statistics';
import standard from '../../assets/content/weightForAge.json';
import type {BabyProfile} from '../babies/types';

export type Sex = NonNullable<BabyProfile['sex']>;

/** The L, M and S parameters of the WHO standard. */
type LmsParameters = {power: number; medianKg: number; variation: number};

export const MAX_STANDARD_AGE_DAYS = 730;

/** The curves of WHO's printed charts. */
export const PERCENTILE_CURVES = [
  {percentile: 3, zScore: -1.880794},
  {percentile: 15, zScore: -1.036433},
  {percentile: 50, zScore: 0},
  {percentile: 85, zScore: 1.036433},
  {percentile: 97, zScore: 1.880794},
];

/** Interpolates between the weekly (to 13 weeks) and monthly rows. */
function getLmsParameters(sex: Sex, ageDays: number): LmsParameters {
  const rows = standard[sex];
  const ages = rows.map(row => row.ageDays);
  const interpolate = (name: keyof LmsParameters): number =>
    scaleLinear(
      ages,
      rows.map(row => row[name]),
    )(ageDays);
  return {
    power: interpolate('power'),
    medianKg: interpolate('medianKg'),
    variation: interpolate('variation'),
  };
}

export function computeWeightAtZScore(sex: Sex, ageDays: number, zScore: number): number {
  const {power, medianKg, variation} = getLmsParameters(sex, ageDays);
  return medianKg * (1 + power * variation * zScore) ** (1 / power);
}

/** Returns a percentile from 0 to 100, or null without a sex or outside the standard's ages. */
export function computeWeightPercentile(
  sex: Sex | null,
  ageDays: number,
  weightKg: number,
): number | null {
  if (sex === null || ageDays < 0 || ageDays > MAX_STANDARD_AGE_DAYS) {
    return null;
  }
  const {power, medianKg, variation} = getLmsParameters(sex, ageDays);
  const zScore = ((weightKg / medianKg) ** power - 1) / (power * variation);
  return 50 * (1 + errorFunction(zScore / Math.SQRT2));
}
