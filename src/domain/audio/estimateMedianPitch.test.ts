import {sum} from 'd3-array';
import {createRandom} from '../../../dev/audio/createRandom';
import {synthesizeTone} from '../../../dev/audio/synthesizeTone';
import {estimateMedianPitch} from './estimateMedianPitch';

function estimatePitchHz(samples: Float32Array) {
  const options = {frameLength: 256, minPitchHz: 200, maxPitchHz: 1500};
  return estimateMedianPitch({samples, sampleRate: 8000}, [0, 1000, 2000], options);
}

test.each([250, 457, 1230])('measures a %i Hz tone', frequencyHz => {
  expect(estimatePitchHz(synthesizeTone({frequencyHz, sampleRate: 8000}))).toBeCloseTo(
    frequencyHz,
    -1,
  );
});

test.each([
  ['a strong second harmonic', 480, [0.25, 1]],
  ['a period between two samples', 762, [1, 1, 1]],
])('finds the fundamental of a sound with %s', (_, pitchHz, amplitudes) => {
  const harmonics = amplitudes.map((amplitude, index) =>
    synthesizeTone({frequencyHz: pitchHz * (index + 1), sampleRate: 8000, amplitude}),
  );
  const samples = harmonics[0].map((__, index) => sum(harmonics, harmonic => harmonic[index]));

  expect(estimatePitchHz(samples)).toBeCloseTo(pitchHz, -1);
});

test('ignores a pitch below the range', () => {
  expect(estimatePitchHz(synthesizeTone({frequencyHz: 120, sampleRate: 8000}))).toBe(0);
});

test('finds no pitch in white noise', () => {
  const random = createRandom(1);

  expect(estimatePitchHz(new Float32Array(8000).map(() => random() - 0.5))).toBe(0);
});
