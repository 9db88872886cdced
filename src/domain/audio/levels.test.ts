import {synthesizeTone} from '../../../dev/audio/synthesizeTone';
import {computeRmsDb} from './levels';

test.each([
  [1, -3.01],
  [0.1, -23.01],
  [0, -120],
])('measures a sine of amplitude %f as %f dB', (amplitude, expectedDb) => {
  const tone = synthesizeTone({frequencyHz: 440, sampleRate: 16000, amplitude});

  expect(computeRmsDb(tone)).toBeCloseTo(expectedDb);
});

test('measures no samples as silence', () => {
  expect(computeRmsDb(new Float32Array())).toBe(-120);
});
