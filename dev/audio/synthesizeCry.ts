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

const TYPICAL_PITCH_HZ = 450;
const LEADING_SILENCE_SECONDS = 0.1;
const INFANT_FORMANTS: Formant[] = [
  {frequencyHz: 1150, bandwidthHz: 200, gain: 1},
  {frequencyHz: 1900, bandwidthHz: 250, gain: 0.5},
  {frequencyHz: 3200, bandwidthHz: 250, gain: 0.5},
];

/** A quick rise, a trembling plateau at `pitchHz` and a quick fall. A smooth arch is a cat's call. */
function createPitchContour(pitchHz: number, random: Random): (progress: number) => number {
  const tremorCycleCount = drawUniform(random, 2.5, 4);
  return progress => {
    const edgeDrop = Math.exp(-progress / 0.06) + Math.exp((progress - 1) / 0.08);
    const tremorAngle = 2 * Math.PI * tremorCycleCount * progress;
    const tremor = Math.sin(tremorAngle) + Math.sin(1.73 * tremorAngle);
    return pitchHz * (1 - 0.35 * edgeDrop + 0.03 * tremor);
  };
}

/** An infant-like cry at 16 kHz: equal bouts separated by equal, silent pauses. */
export function synthesizeCry({
  pitchHz = TYPICAL_PITCH_HZ,
  boutSeconds = 0.9,
  pauseSeconds = 0.35,
  amplitude = 0.5,
  durationSeconds = 5,
  seed = 1,
}: CryOptions = {}): Float32Array {
  const random = createRandom(seed);
  const samples = new Float32Array(Math.round(durationSeconds * SYNTHESIS_SAMPLE_RATE));
  // A higher cry comes from a tenser, shorter vocal tract.
  const formants = INFANT_FORMANTS.map(formant => ({
    ...formant,
    frequencyHz: formant.frequencyHz * Math.sqrt(pitchHz / TYPICAL_PITCH_HZ),
  }));
  let start = LEADING_SILENCE_SECONDS * SYNTHESIS_SAMPLE_RATE;
  while (start < samples.length) {
    const bout = synthesizeVowel(
      {
        durationSeconds: boutSeconds,
        amplitude,
        formants,
        getPitchHz: createPitchContour(pitchHz, random),
      },
      random,
    );
    samples.set(bout.subarray(0, samples.length - start), start);
    start += bout.length + Math.round(pauseSeconds * SYNTHESIS_SAMPLE_RATE);
  }
  return samples;
}
