import {buildBaby, buildWeightEntry, groupEntriesByMonth} from '../../../test/factories';
import {listWeightPoints} from './weightHistory';

const pretermBaby = buildBaby({birthDate: '2026-10-01', dueDate: '2026-11-26'});

test('uses the corrected age of a preterm baby', () => {
  const entry = buildWeightEntry({startAt: '2027-01-07T10:00', kg: 3.544});

  const [point] = listWeightPoints(groupEntriesByMonth([entry]), pretermBaby);

  expect(point).toEqual({entry, ageDays: 42, percentile: expect.closeTo(3, 1)});
});

test('gives no percentile before the due date', () => {
  const entry = buildWeightEntry({startAt: '2026-10-20T10:00', kg: 2});

  const [point] = listWeightPoints(groupEntriesByMonth([entry]), pretermBaby);

  expect(point).toEqual({entry, ageDays: 0, percentile: null});
});
