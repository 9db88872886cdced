import FFT from 'fft.js';
import {drawUniform, type Random} from '../../../dev/audio/createRandom';
import {computeRmsDb, convertDbToGain} from '../../../src/domain/audio/levels';
import {resampleClip} from '../../../src/domain/audio/resampleClip';
import {SAMPLE_RATE} from './decodeAudioFiles';

/** Holds a five-second clip and three seconds of reverberation. */
const fft = new FFT(2 ** 17);
/** Leaves room for peaks in a 16-bit file. */
const STANDARD_LEVEL_DB = -28;

export function applyGain(samples: Float32Array, gainDb: number): Float32Array {
  const gain = convertDbToGain(gainDb);
  return samples.map(sample => sample * gain);
}

export function normalizeLevel(samples: Float32Array, levelDb = STANDARD_LEVEL_DB): Float32Array {
  return applyGain(samples, levelDb - computeRmsDb(samples));
}

export function mixAtSnr(
  signal: Float32Array,
  background: Float32Array,
  snrDb: number,
): Float32Array {
  const scaledBackground = normalizeLevel(background, STANDARD_LEVEL_DB - snrDb);
  return normalizeLevel(signal).map((sample, index) => sample + scaledBackground[index]);
}

export function createWhiteNoise(sampleCount: number, random: Random): Float32Array {
  return new Float32Array(sampleCount).map(() => drawUniform(random, -1, 1));
}

/** Raises pitch and tempo by the factor `speed`. */
export function changeSpeed(samples: Float32Array, speed: number): Float32Array {
  return resampleClip({samples, sampleRate: SAMPLE_RATE * speed}, SAMPLE_RATE).samples;
}

/** A 3:1 compressor with a time constant of 50 ms. */
export function compressDynamics(samples: Float32Array): Float32Array {
  const thresholdPower = convertDbToGain(STANDARD_LEVEL_DB - 15) ** 2;
  let power = convertDbToGain(STANDARD_LEVEL_DB) ** 2;
  return normalizeLevel(samples).map(sample => {
    power += (sample * sample - power) / (0.05 * SAMPLE_RATE);
    return sample / Math.cbrt(Math.max(power / thresholdPower, 1));
  });
}

function computeSpectrum(samples: Float32Array): Float64Array {
  const padded = new Float64Array(fft.size);
  padded.set(samples);
  const spectrum = new Float64Array(2 * fft.size);
  fft.realTransform(spectrum, padded);
  fft.completeSpectrum(spectrum);
  return spectrum;
}

function convolveSamples(samples: Float32Array, impulseResponse: Float32Array): Float32Array {
  const left = computeSpectrum(samples);
  const right = computeSpectrum(impulseResponse);
  const product = new Float64Array(left.length);
  for (let index = 0; index < product.length; index += 2) {
    product[index] = left[index] * right[index] - left[index + 1] * right[index + 1];
    product[index + 1] = left[index] * right[index + 1] + left[index + 1] * right[index];
  }
  const output = new Float64Array(product.length);
  fft.inverseTransform(output, product);
  return samples.map((_, index) => output[2 * index]);
}

/** A room with a reverberation time of 0.3 to 0.9 s, and reflections 0 to 10 dB above the source. */
export function addReverberation(samples: Float32Array, random: Random): Float32Array {
  const tailLength = Math.round(drawUniform(random, 0.3, 0.9) * SAMPLE_RATE);
  const tail = createWhiteNoise(tailLength, random).map(
    (sample, index) => sample * convertDbToGain((-60 * index) / tailLength),
  );
  const directPath = new Float32Array(tailLength).fill(1, 0, 1);
  const response = mixAtSnr(directPath, tail, drawUniform(random, -10, 0));
  return normalizeLevel(convolveSamples(samples, response));
}

function applyLowPass(samples: Float32Array, cutoffHz: number): Float32Array {
  const decimated = resampleClip({samples, sampleRate: SAMPLE_RATE}, 2 * cutoffHz);
  return resampleClip(decimated, SAMPLE_RATE).samples;
}

export function applyBandPass(samples: Float32Array, lowHz: number, highHz: number): Float32Array {
  const lowBand = applyLowPass(samples, lowHz);
  return applyLowPass(samples, highHz).map((sample, index) => sample - lowBand[index]);
}
