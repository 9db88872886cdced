import {buildBaby} from '../../test/factories';
import {formatAge} from './formatBaby';

test.each([
  ['2027-01-14', 'Born today'],
  ['2027-01-13', '1 day'],
  ['2027-01-01', '13 days'],
  ['2026-11-02', '10 weeks'],
  ['2026-09-14', '4 months'],
  ['2025-01-14', '2 years'],
])('formats the age of a baby born on %s as %s', (birthDate, expected) => {
  expect(formatAge(buildBaby({birthDate}), new Date('2027-01-14T14:20'))).toBe(expected);
});
