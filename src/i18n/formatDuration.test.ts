import {formatDuration, getTimerParts, joinQuantityParts} from './formatDuration';

test.each([
  [0, '0 min'],
  [45, '45 min'],
  [59.6, '1 h'],
  [190, '3 h 10 min'],
  [-3, '0 min'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  [8, '0 min 08 s'],
  [3599, '59 min 59 s'],
  [3959, '1 h 5 min'],
])('formats a timer at %d seconds as %s', (seconds, expected) => {
  expect(joinQuantityParts(getTimerParts(seconds))).toBe(expected);
});
