import {range} from 'd3-array';
import {daysInYear, monthsInYear} from 'date-fns/constants';
import {
  computeWeightAtZScore,
  MAX_STANDARD_AGE_DAYS,
  PERCENTILE_CURVES,
  type Sex,
} from './weightForAge';
import type {WeightPoint} from './weightHistory';

export type ChartPoint = {ageMonths: number; weightKg: number};

export type GrowthChartData = {
  monthCount: number;
  measurements: ChartPoint[];
  /** Lowest percentile first. Empty when the sex is unset. */
  curves: {percentile: number; points: ChartPoint[]}[];
};

const DAYS_PER_MONTH = daysInYear / monthsInYear;
const AXIS_STEP_MONTHS = 6;
const CURVE_SEGMENT_COUNT = 24;

function sampleCurve(sex: Sex, zScore: number, monthCount: number): ChartPoint[] {
  const lastAgeDays = Math.min(MAX_STANDARD_AGE_DAYS, monthCount * DAYS_PER_MONTH);
  return range(CURVE_SEGMENT_COUNT + 1).map(index => {
    const ageDays = (lastAgeDays * index) / CURVE_SEGMENT_COUNT;
    return {
      ageMonths: ageDays / DAYS_PER_MONTH,
      weightKg: computeWeightAtZScore(sex, ageDays, zScore),
    };
  });
}

/**
 * The age axis ends at the first multiple of 6 months after the latest weight. Without curves to fill
 * it, the axis of a baby under 6 months ends at the next month.
 */
export function computeGrowthChart(points: WeightPoint[], sex: Sex | null): GrowthChartData {
  const measurements = points.map(({ageDays, entry}) => ({
    ageMonths: ageDays / DAYS_PER_MONTH,
    weightKg: entry.kg,
  }));
  const latestAgeMonths = measurements.at(-1)?.ageMonths ?? 0;
  const stepMonths = sex || latestAgeMonths >= AXIS_STEP_MONTHS ? AXIS_STEP_MONTHS : 1;
  const monthCount = stepMonths * (Math.floor(latestAgeMonths / stepMonths) + 1);
  const curves = sex
    ? PERCENTILE_CURVES.map(({percentile, zScore}) => ({
        percentile,
        points: sampleCurve(sex, zScore, monthCount),
      }))
    : [];
  return {monthCount, measurements, curves};
}
