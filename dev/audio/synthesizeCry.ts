import {createRandom, drawUniform, type Random} from './createRandom';
import {SYNTHESIS_SAMPLE_RATE, synthesizeVowel, type Formant} from './synthesizeVowel';

export type CryOptions = {
  /** Median fundamental frequency. */
  pitchHz?: number;
  boutSeconds?: number;
  pauseSeconds?: number;
  /** Peak amplitude; above 1, `encodeWav` clips the signal. */
  amplitude?: number;
  durationSeconds?: number;
  seed?: number;
};

const LEADING_SILENCE_SECONDS = 0.1;
const INFANT_FORMANTS: Formant[] = [
  {frequencyHz: 1150, bandwidthHz: 400, gain: 1},
  {frequencyHz: 1900, bandwidthHz: 500, gain: 0.5},
  {frequencyHz: 3200, bandwidthHz: 500, gain: 0.5},
];

/** A rise and fall with a slight tremor, whose median is `pitchHz`. */
function createPitchContour(pitchHz: number, random: Random): (progress: number) => number {
  const tremorCycleCount = drawUniform(random, 5, 8);
  return progress => {
    const arch = Math.sin(Math.PI * progress ** 0.8) - Math.SQRT1_2;
    const tremor = Math.sin(2 * Math.PI * tremorCycleCount * progress);
    return pitchHz * (1 + 0.2 * arch + 0.015 * tremor);
  };
}

/** An infant-like cry at 16 kHz: equal bouts separated by equal, silent pauses. */
export function synthesizeCry({
  pitchHz = 450,
  boutSeconds = 0.9,
  pauseSeconds = 0.35,
  amplitude = 0.5,
  durationSeconds = 5,
  seed = 1,
}: CryOptions = {}): Float32Array {
  const random = createRandom(seed);
  const samples = new Float32Array(Math.round(durationSeconds * SYNTHESIS_SAMPLE_RATE));
  let start = LEADING_SILENCE_SECONDS * SYNTHESIS_SAMPLE_RATE;
  while (start < samples.length) {
    const bout = synthesizeVowel(
      {
        durationSeconds: boutSeconds,
        amplitude,
        formants: INFANT_FORMANTS,
        getPitchHz: createPitchContour(pitchHz, random),
      },
      random,
    );
    samples.set(bout.subarray(0, samples.length - start), start);
    start += bout.length + Math.round(pauseSeconds * SYNTHESIS_SAMPLE_RATE);
  }
  return samples;
}
