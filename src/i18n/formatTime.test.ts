import {formatClockTime, formatRelativeDay} from './formatTime';

test.each([
  [true, '14:05'],
  [false, '2:05 pm'],
])('formats a time with uses24HourClock %s as %s', (uses24HourClock, expected) => {
  expect(formatClockTime('2027-01-14T14:05:00.000Z', uses24HourClock)).toBe(expected);
});

test.each([
  ['2027-01-14T00:05', 'Today'],
  ['2027-01-13T23:55', 'Yesterday'],
  ['2027-01-12T10:00', '12 Jan'],
  ['2026-12-12T10:00', '12 Dec 2026'],
])('names the day of %s as %s', (time, expected) => {
  expect(formatRelativeDay(new Date(time), new Date('2027-01-14T00:10'))).toBe(expected);
});
