import {buildWeightEntry} from '../../../test/factories';
import {computeGrowthChart} from './growthChart';

function buildPoints(ageDays: number) {
  return [{entry: buildWeightEntry(), ageDays, percentile: null}];
}

test('the age axis spans 6 months when it has percentile curves', () => {
  expect(computeGrowthChart(buildPoints(45), 'f').monthCount).toBe(6);
});

test("without curves, a young baby's age axis ends at the next month", () => {
  expect(computeGrowthChart(buildPoints(45), null).monthCount).toBe(2);
});

test("without curves, an older baby's age axis ends at a multiple of 6 months", () => {
  expect(computeGrowthChart(buildPoints(250), null).monthCount).toBe(12);
});
