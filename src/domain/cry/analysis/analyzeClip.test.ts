import {createRandom} from '../../../../dev/audio/createRandom';
import {encodeWav} from '../../../../dev/audio/encodeWav';
import {synthesizeCry} from '../../../../dev/audio/synthesizeCry';
import {synthesizeSpeech} from '../../../../dev/audio/synthesizeSpeech';
import {synthesizeTone} from '../../../../dev/audio/synthesizeTone';
import {readCryFixture} from '../../../../test/readCryFixture';
import {decodeWav} from '../../audio/decodeWav';
import {convertDbToGain} from '../../audio/levels';
import {resampleClip} from '../../audio/resampleClip';
import type {CryFeatures} from '../types';
import {analyzeClip} from './analyzeClip';

const random = createRandom(1);
const realCry = decodeWav(readCryFixture('infant-cry.wav')).samples;
const realSpeech = decodeWav(readCryFixture('adult-speech.wav')).samples;
const silence = new Float32Array(80000);

function analyzeSamples(samples: Float32Array, sampleRate = 16000) {
  return analyzeClip(encodeWav(samples, sampleRate));
}

function expectSimilarFeatures(actual: CryFeatures, expected: CryFeatures) {
  expect(Math.abs(actual.cryRatio - expected.cryRatio)).toBeLessThan(0.1);
  expect(actual.pitchHz / expected.pitchHz).toBeCloseTo(1, 1);
  expect(actual.pauseRateHz).toBeCloseTo(expected.pauseRateHz, 1);
  expect(actual.meanPauseSeconds).toBeCloseTo(expected.meanPauseSeconds, 1);
  expect(actual.boutRegularity).toBeCloseTo(expected.boutRegularity!, 1);
}

describe('detection', () => {
  test.each([
    ['a real cry', realCry],
    ['a loud, clipped cry', realCry.map(sample => sample * 20)],
    ['a faint cry', realCry.map(sample => sample / 100)],
    ['a cry over speech', realCry.map((sample, index) => (sample + realSpeech[index]) / 2)],
    ['a synthesized cry', synthesizeCry()],
  ])('detects %s', (_, samples) => {
    expect(analyzeSamples(samples).isCryDetected).toBe(true);
  });

  test.each([
    ['real speech', realSpeech],
    ['synthesized speech', synthesizeSpeech()],
    ['white noise', silence.map(() => random() - 0.5)],
    ['a steady tone', synthesizeTone({frequencyHz: 450, sampleRate: 16000, durationSeconds: 5})],
    ['a constant offset', silence.map(() => 0.5)],
  ])('finds no cry in %s', (_, samples) => {
    expect(analyzeSamples(samples).isCryDetected).toBe(false);
  });

  test('reports silence as no cry, with finite features', () => {
    expect(analyzeSamples(silence)).toEqual({
      isCryDetected: false,
      features: {
        rmsDb: -120,
        cryRatio: 0,
        pitchHz: 0,
        pauseRateHz: 0,
        meanPauseSeconds: 0,
        boutRegularity: null,
      },
    });
  });
});

describe('features', () => {
  test('measures loudness', () => {
    const tone = synthesizeTone({frequencyHz: 450, sampleRate: 16000, amplitude: 0.5});

    expect(analyzeSamples(tone).features.rmsDb).toBeCloseTo(-9.03);
  });

  test('counts a 2.5 s cry and the 0.3 s on each side in the cry ratio', () => {
    const samples = silence.slice();
    samples.set(synthesizeCry({boutSeconds: 1.1, pauseSeconds: 0.3, durationSeconds: 2.6}), 16000);

    expect(analyzeSamples(samples).features.cryRatio).toBeCloseTo(0.62, 1);
  });

  test.each([350, 450, 600, 800])('measures a pitch of %i Hz', pitchHz => {
    const {features} = analyzeSamples(synthesizeCry({pitchHz}));

    expect(features.pitchHz / pitchHz).toBeCloseTo(1, 1);
  });

  test.each([
    [0.9, 0.35, 0.6],
    [0.6, 0.25, 1],
  ])(
    'counts the pauses of %f s bouts that are %f s apart',
    (boutSeconds, pauseSeconds, expectedHz) => {
      const {features} = analyzeSamples(synthesizeCry({boutSeconds, pauseSeconds}));

      expect(features.pauseRateHz).toBe(expectedHz);
    },
  );

  test.each([0.2, 0.5, 0.8])('measures pauses of %f s', pauseSeconds => {
    const {features} = analyzeSamples(synthesizeCry({pauseSeconds}));

    expect(features.meanPauseSeconds).toBeCloseTo(pauseSeconds, 1);
  });

  test('measures pauses through background noise', () => {
    const samples = synthesizeCry({pauseSeconds: 0.5}).map(
      sample => sample + 0.1 * (random() - 0.5),
    );

    expect(analyzeSamples(samples).features.meanPauseSeconds).toBeCloseTo(0.5, 1);
  });

  test('rates evenly spaced bouts as regular', () => {
    expect(analyzeSamples(synthesizeCry()).features.boutRegularity).toBeGreaterThan(0.95);
  });
});

describe('stability', () => {
  test.each([-12, 12])('keeps every feature but loudness under a gain of %i dB', gainDb => {
    const samples = realCry.map(sample => sample / 5);

    const {features} = analyzeSamples(samples.map(sample => sample * convertDbToGain(gainDb)));

    expectSimilarFeatures(features, analyzeSamples(samples).features);
  });

  test('keeps the features when the recording starts 0.3 s later', () => {
    const samples = synthesizeCry({durationSeconds: 5.6});

    const {features} = analyzeSamples(samples.subarray(9600));

    expectSimilarFeatures(features, analyzeSamples(samples.subarray(4800, 84800)).features);
  });

  test.each([8000, 44100, 48000])('keeps the features at a sample rate of %i Hz', sampleRate => {
    const {samples} = resampleClip({samples: realCry, sampleRate: 16000}, sampleRate);

    const {features} = analyzeSamples(samples, sampleRate);

    expectSimilarFeatures(features, analyzeSamples(realCry).features);
  });
});

test.each([
  ['corrupt', new Uint8Array(1000)],
  ['tooShort', encodeWav(new Float32Array(), 16000)],
  ['tooShort', encodeWav(realCry.subarray(0, 15999), 16000)],
  ['tooLong', encodeWav(new Float32Array(61 * 4000), 4000)],
])('rejects an invalid clip with the code %s', (code, wavBytes) => {
  expect(() => analyzeClip(wavBytes)).toThrow(
    expect.objectContaining({name: 'InvalidClipError', code}),
  );
});
