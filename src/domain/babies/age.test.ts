import {getAgeWeeks, getCorrectedAgeDays} from './age';

afterEach(() => setTimeZone('UTC'));

test('counts age in calendar days across a daylight-saving change', () => {
  setTimeZone('America/New_York');
  const baby = {birthDate: '2026-02-01', dueDate: null};

  expect(getAgeWeeks(baby, new Date('2026-03-15T00:10'))).toBe(6);
});

test.each([
  ['no due date', null, 40],
  ['a birth exactly 3 weeks early', '2026-12-22', 40],
  ['a birth 22 days early', '2026-12-23', 18],
  ['a due date that is still ahead', '2027-02-01', 0],
])('computes the corrected age with %s', (_name, dueDate, expectedDays) => {
  const baby = {birthDate: '2026-12-01', dueDate};

  expect(getCorrectedAgeDays(baby, new Date('2027-01-10T12:00'))).toBe(expectedDays);
});
