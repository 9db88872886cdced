import {computeDeadline, computeFadeGain, computeRemainingMinutes} from './sleepTimer';

test.each([
  ['0:00', 0, 1],
  ['14:50', 890_000, 1],
  ['14:55', 895_000, 0.25],
  ['15:00', 900_000, 0],
  ['20:00', 1_200_000, 0],
])('a 15-minute timer at %s (%d ms) has gain %d', (_label, nowMs, expectedGain) => {
  expect(computeFadeGain(computeDeadline(15, 0), nowMs)).toBe(expectedGain);
});

test('nothing fades with the timer off', () => {
  expect(computeFadeGain(computeDeadline(null, 0), 36_000_000)).toBe(1);
});

test('the last second counts as one remaining minute', () => {
  expect(computeRemainingMinutes(900_000, 899_000)).toBe(1);
});
