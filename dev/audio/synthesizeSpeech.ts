import {createRandom, drawItem, drawUniform} from './createRandom';
import {SYNTHESIS_SAMPLE_RATE, synthesizeVowel} from './synthesizeVowel';

export type SpeechOptions = {
  pitchHz?: number;
  /** Peak amplitude. */
  amplitude?: number;
  durationSeconds?: number;
  seed?: number;
};

/** The first three formants of an adult's a, e, i, o and u. */
const VOWEL_FORMANTS_HZ = [
  [730, 1090, 2440],
  [530, 1840, 2480],
  [270, 2290, 3010],
  [570, 840, 2410],
  [300, 870, 2240],
];

/** Adult-like syllables at 16 kHz, about four a second. */
export function synthesizeSpeech({
  pitchHz = 130,
  amplitude = 0.4,
  durationSeconds = 5,
  seed = 1,
}: SpeechOptions = {}): Float32Array {
  const random = createRandom(seed);
  const samples = new Float32Array(Math.round(durationSeconds * SYNTHESIS_SAMPLE_RATE));
  let start = 0;
  while (start < samples.length) {
    const onsetPitchHz = pitchHz * drawUniform(random, 0.9, 1.2);
    const syllable = synthesizeVowel(
      {
        durationSeconds: drawUniform(random, 0.1, 0.26),
        amplitude: amplitude * drawUniform(random, 0.5, 1),
        formants: drawItem(random, VOWEL_FORMANTS_HZ).map((frequencyHz, index) => ({
          frequencyHz,
          bandwidthHz: 100,
          gain: 0.4 ** index,
        })),
        getPitchHz: progress => onsetPitchHz * (1 - 0.1 * progress),
      },
      random,
    );
    samples.set(syllable.subarray(0, samples.length - start), start);
    start += syllable.length + Math.round(drawUniform(random, 0.02, 0.14) * SYNTHESIS_SAMPLE_RATE);
  }
  return samples;
}
