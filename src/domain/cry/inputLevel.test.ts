import {computePcmLevelDb} from './inputLevel';

test('measures a half-scale square wave as -6 dB', () => {
  expect(computePcmLevelDb(Int16Array.of(16384, -16384))).toBeCloseTo(-6.02, 2);
});

test('gives silence a finite level', () => {
  expect(computePcmLevelDb(new Int16Array(160))).toBe(-100);
});
