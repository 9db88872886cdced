import {drawUniform, type Random} from './createRandom';

export const SYNTHESIS_SAMPLE_RATE = 16000;
const FADE_SECONDS = 0.03;
/** Random change of pitch from one glottal cycle to the next, as a fraction. */
const JITTER = 0.03;
const BREATH_NOISE_LEVEL = 0.002;

export type Formant = {frequencyHz: number; bandwidthHz: number; gain: number};

type VowelOptions = {
  durationSeconds: number;
  /** Peak amplitude. */
  amplitude: number;
  formants: Formant[];
  /** Pitch at `progress`, which runs from 0 to 1. */
  getPitchHz: (progress: number) => number;
};

/** A band-limited pulse train with jitter and breath noise. */
function synthesizeGlottalSource(options: VowelOptions, random: Random): Float32Array {
  const source = new Float32Array(Math.round(options.durationSeconds * SYNTHESIS_SAMPLE_RATE));
  let pitchHz = options.getPitchHz(0);
  let phase = 0;
  for (let index = 0; index < source.length; index++) {
    phase += pitchHz / SYNTHESIS_SAMPLE_RATE;
    if (phase > 1) {
      phase -= 1;
      pitchHz =
        options.getPitchHz(index / source.length) * drawUniform(random, 1 - JITTER, 1 + JITTER);
    }
    // The Dirichlet kernel sums the harmonics below the Nyquist frequency.
    const order = 2 * Math.floor(SYNTHESIS_SAMPLE_RATE / 2 / pitchHz) + 1;
    const pulse = (Math.sin(order * Math.PI * phase) / Math.sin(Math.PI * phase) - 1) / order;
    source[index] = pulse + drawUniform(random, -BREATH_NOISE_LEVEL, BREATH_NOISE_LEVEL);
  }
  return source;
}

/** Adds `source`, filtered by a two-pole resonator, to `output`. */
function addResonance(source: Float32Array, formant: Formant, output: Float32Array): void {
  const radius = Math.exp((-Math.PI * formant.bandwidthHz) / SYNTHESIS_SAMPLE_RATE);
  const angle = (2 * Math.PI * formant.frequencyHz) / SYNTHESIS_SAMPLE_RATE;
  const feedback = 2 * radius * Math.cos(angle);
  const inputGain = formant.gain * (1 - radius) * Math.sin(angle);
  let previous = 0;
  let beforePrevious = 0;
  for (let index = 0; index < source.length; index++) {
    const value =
      inputGain * source[index] + feedback * previous - radius * radius * beforePrevious;
    beforePrevious = previous;
    previous = value;
    output[index] += value;
  }
}

/** Source-filter synthesis of one voiced sound, faded in and out. */
export function synthesizeVowel(options: VowelOptions, random: Random): Float32Array {
  const source = synthesizeGlottalSource(options, random);
  const vowel = new Float32Array(source.length);
  options.formants.forEach(formant => addResonance(source, formant, vowel));
  const peak = vowel.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
  const fadeLength = FADE_SECONDS * SYNTHESIS_SAMPLE_RATE;
  return vowel.map((sample, index) => {
    const fade = Math.min(1, index / fadeLength, (vowel.length - index) / fadeLength);
    return (sample / peak) * options.amplitude * fade;
  });
}
