import {range} from 'd3-array';
import {computeWeightAtZScore, computeWeightPercentile} from './weightForAge';

test.each([
  ['m', 0, -1.880794, 2.507],
  ['m', 42, 1.880794, 6.252],
  ['m', 365, -1.036433, 8.61],
  ['f', 42, -1.880794, 3.544],
  ['f', 243, 1.036433, 9.022],
  ['f', 730, 1.880794, 14.607],
] as const)(
  "is within 0.02 kg of WHO's table for sex %s on day %d at z %d",
  (sex, ageDays, zScore, expectedKg) => {
    expect(Math.abs(computeWeightAtZScore(sex, ageDays, zScore) - expectedKg)).toBeLessThan(0.02);
  },
);

test("places WHO's 85th-percentile weight at the 85th percentile", () => {
  expect(computeWeightPercentile('f', 243, 9.022)).toBeCloseTo(85, 1);
});

test.each(['f', 'm'] as const)(
  'is finite for sex %s on every day, also where the power crosses zero',
  sex => {
    expect(
      range(731).filter(ageDays => !Number.isFinite(computeWeightPercentile(sex, ageDays, 6))),
    ).toEqual([]);
  },
);

test.each([
  [null, 42],
  ['f', -1],
  ['f', 731],
] as const)('gives no percentile for sex %s on day %d', (sex, ageDays) => {
  expect(computeWeightPercentile(sex, ageDays, 5)).toBeNull();
});
