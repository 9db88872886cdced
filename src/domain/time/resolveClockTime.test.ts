import {millisecondsInHour} from 'date-fns/constants';
import {resolveEndClockTime, resolvePastClockTime} from './resolveClockTime';

const now = new Date('2027-01-14T08:00');

test.each([
  ['2027-01-14T07:00', '2027-01-14T07:00'],
  ['2027-01-14T08:30', '2027-01-14T08:30'],
  ['2027-01-14T19:30', '2027-01-13T19:30'],
  ['2027-01-15T19:30', '2027-01-15T19:30'],
])('at 08:00, resolves the time %s to %s', (picked, expected) => {
  expect(resolvePastClockTime(new Date(picked), now)).toEqual(new Date(expected));
});

test.each([
  ['2027-01-10T22:00', '2027-01-10T06:00', '2027-01-11T06:00'],
  ['2027-01-10T22:00', '2027-01-10T21:00', '2027-01-10T21:00'],
  ['2027-01-13T22:00', '2027-01-13T09:00', '2027-01-13T09:00'],
])('after a start at %s, resolves the end %s to %s', (start, picked, expected) => {
  const end = resolveEndClockTime(new Date(picked), new Date(start), 14 * millisecondsInHour, now);

  expect(end).toEqual(new Date(expected));
});
