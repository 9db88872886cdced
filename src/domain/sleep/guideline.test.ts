import {buildBaby} from '../../../test/factories';
import {getSleepGuideline} from './guideline';

const now = new Date('2027-01-14T12:00');

test.each([
  ['a newborn', '2027-01-14', 30],
  ['the last day of week 3', '2026-12-18', 30],
  ['the first day of week 4', '2026-12-17', 60],
  ['week 13', '2026-10-15', 75],
  ['week 52', '2026-01-14', 180],
  ['an age beyond 52 weeks', '2025-06-01', 180],
])('selects the band for %s', (_name, birthDate, expectedWakeMinutes) => {
  expect(getSleepGuideline(buildBaby({birthDate}), now).wakeMinMin).toBe(expectedWakeMinutes);
});

test('uses the corrected age of a preterm baby', () => {
  const baby = buildBaby({birthDate: '2026-11-02', dueDate: '2026-12-28'});

  expect(getSleepGuideline(baby, now)).toMatchObject({minAgeWeeks: 0, maxAgeWeeks: 3});
});
