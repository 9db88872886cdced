import {maxIndex} from 'd3-array';
import {synthesizeTone} from '../../../dev/audio/synthesizeTone';
import {computeMelSpectrogram} from './computeMelSpectrogram';

// 0 to 1000 Hz is 0 to 1000 mel, so band n is centred on 100 × (n + 1) mel.
const OPTIONS = {
  frameLength: 256,
  hopLength: 160,
  bandCount: 9,
  minFrequencyHz: 0,
  maxFrequencyHz: 1000,
};

test.each([
  [136, 1],
  [391, 4],
  [856, 8],
])('puts a %i Hz tone in band %i', (frequencyHz, expectedBand) => {
  const samples = synthesizeTone({frequencyHz, sampleRate: 8000});

  const {power} = computeMelSpectrogram({samples, sampleRate: 8000}, OPTIONS);

  expect(maxIndex(power.subarray(0, 9))).toBe(expectedBand);
});

test.each([
  [255, 0],
  [256, 1],
  [8000, 49],
])('divides %i samples into %i whole frames', (sampleCount, expectedCount) => {
  const clip = {samples: new Float32Array(sampleCount), sampleRate: 8000};

  expect(computeMelSpectrogram(clip, OPTIONS).frameCount).toBe(expectedCount);
});
