import {range} from 'd3-array';
import FFT from 'fft.js';
import type {AudioClip, Spectrogram} from './types';

export type MelOptions = {
  /** Samples per frame; a power of two. */
  frameLength: number;
  hopLength: number;
  bandCount: number;
  minFrequencyHz: number;
  maxFrequencyHz: number;
};

type MelFilter = {firstBin: number; weights: number[]};

function convertHzToMel(frequencyHz: number): number {
  return 2595 * Math.log10(1 + frequencyHz / 700);
}

function createMelFilters(sampleRate: number, options: MelOptions): MelFilter[] {
  const {frameLength, bandCount, minFrequencyHz, maxFrequencyHz} = options;
  const minMel = convertHzToMel(minFrequencyHz);
  const spacing = (convertHzToMel(maxFrequencyHz) - minMel) / (bandCount + 1);
  const binMels = range(frameLength / 2).map(bin =>
    convertHzToMel((bin * sampleRate) / frameLength),
  );
  return range(bandCount).map(band => {
    const centerMel = minMel + (band + 1) * spacing;
    const weights = binMels.map(mel => 1 - Math.abs(mel - centerMel) / spacing);
    return {
      firstBin: weights.findIndex(weight => weight > 0),
      weights: weights.filter(weight => weight > 0),
    };
  });
}

function createHannWindow(length: number): number[] {
  return range(length).map(index => 0.5 - 0.5 * Math.cos((2 * Math.PI * index) / length));
}

/** Power in triangular mel bands of Hann-windowed frames. A partial last frame is dropped. */
export function computeMelSpectrogram(clip: AudioClip, options: MelOptions): Spectrogram {
  const {samples, sampleRate} = clip;
  const {frameLength, hopLength, bandCount} = options;
  const filters = createMelFilters(sampleRate, options);
  const hannWindow = createHannWindow(frameLength);
  const fft = new FFT(frameLength);
  const spectrum: number[] = fft.createComplexArray();
  const windowed = new Array<number>(frameLength).fill(0);

  const frameCount = Math.max(Math.floor((samples.length - frameLength) / hopLength) + 1, 0);
  const power = new Float32Array(frameCount * bandCount);
  for (let frame = 0; frame < frameCount; frame++) {
    const start = frame * hopLength;
    for (let index = 0; index < frameLength; index++) {
      windowed[index] = samples[start + index] * hannWindow[index];
    }
    fft.realTransform(spectrum, windowed);
    for (let band = 0; band < bandCount; band++) {
      const {firstBin, weights} = filters[band];
      let bandPower = 0;
      for (let index = 0; index < weights.length; index++) {
        const real = spectrum[2 * (firstBin + index)];
        const imaginary = spectrum[2 * (firstBin + index) + 1];
        bandPower += weights[index] * (real * real + imaginary * imaginary);
      }
      power[frame * bandCount + band] = bandPower;
    }
  }
  return {power, frameCount, bandCount};
}
