import {sum} from 'd3-array';
import {analyzeWavFile, listWavFiles} from './analyzeWavFile';

test('lists only the WAV files of a directory', () => {
  expect(listWavFiles('test/fixtures/cry')).toEqual([
    'test/fixtures/cry/adult-speech.wav',
    'test/fixtures/cry/infant-cry.wav',
  ]);
});

test('scores the reasons of a cry', () => {
  const report = analyzeWavFile('test/fixtures/cry/infant-cry.wav');

  const scores = 'scores' in report ? report.scores : null;
  expect(sum(Object.values(scores ?? {}))).toBeCloseTo(1);
});

test('gives speech no scores', () => {
  expect(analyzeWavFile('test/fixtures/cry/adult-speech.wav')).toMatchObject({
    isCryDetected: false,
    scores: null,
  });
});

test('reports an invalid file instead of throwing', () => {
  expect(analyzeWavFile('package.json')).toEqual({
    path: 'package.json',
    error: expect.stringContaining('Cannot parse'),
  });
});
