import {decimateByAveraging} from './decimateByAveraging';

test.each([
  [48000, 16000, [2, 5]],
  [44100, 22050, [1.5, 3.5, 5.5]],
  [8000, 8000, [1, 2, 3, 4, 5, 6, 7]],
])('reduces %i Hz to %i Hz', (sampleRate, expectedRate, expectedSamples) => {
  const clip = {samples: Float32Array.of(1, 2, 3, 4, 5, 6, 7), sampleRate};

  expect(decimateByAveraging(clip, 16000)).toEqual({
    samples: new Float32Array(expectedSamples),
    sampleRate: expectedRate,
  });
});
