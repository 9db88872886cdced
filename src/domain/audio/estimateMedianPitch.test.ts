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

test('ignores a pitch below the range', () => {
  expect(estimatePitchHz(synthesizeTone({frequencyHz: 120, sampleRate: 8000}))).toBe(0);
});

test('finds no pitch in white noise', () => {
  const random = createRandom(1);

  expect(estimatePitchHz(new Float32Array(8000).map(() => random() - 0.5))).toBe(0);
});
