import {range, sum, zip} from 'd3-array';
import type {Spectrogram} from '../../audio/types';
import {applyLayer, type FeatureMap} from './applyLayer';
import {loadNetworks, type Network} from './loadNetworks';

/** Detail more than 40 dB below the clip's mean power is ignored. */
const POWER_FLOOR = 1e-4;
/** Spectrogram frames per network output. */
const TIME_STRIDE = 4;
/** Outputs on each side that are averaged, because single outputs flicker. */
const SMOOTHING_RADIUS = 2;
/** Chosen on the validation split: see docs/cry-detection.md. */
const MIN_CRY_LOGIT = -0.63;

function computeMean(values: number[]): number {
  return sum(values) / values.length;
}

/** Log power relative to the clip's mean, which makes the detector independent of gain. */
function computeNetworkInput({power, frameCount, bandCount}: Spectrogram): FeatureMap {
  const valueCount = power.length;
  const meanPower = power.reduce((total, bandPower) => total + bandPower) / valueCount + 1e-20;
  const values = new Float32Array(valueCount);
  const columns = new Int32Array(valueCount);
  const positionStarts = new Int32Array(valueCount + 1);
  for (let index = 0; index < valueCount; index++) {
    values[index] = Math.log10(power[index] / meanPower + POWER_FLOOR) + 2;
    columns[index] = index % bandCount;
    positionStarts[index + 1] = index + 1;
  }
  return {frameCount, bandCount, channelCount: 1, values, columns, positionStarts};
}

function runNetwork({layers, outputWeights, outputBias}: Network, input: FeatureMap): number[] {
  // The last layer has one band, so its positions are frames and its columns are channels.
  const {frameCount, values, columns, positionStarts} = layers.reduce(applyLayer, input);
  return range(frameCount).map(frame => {
    const indices = range(positionStarts[frame], positionStarts[frame + 1]);
    return outputBias + sum(indices, index => values[index] * outputWeights[columns[index]]);
  });
}

/** The networks' mean log-odds of crying, one per `TIME_STRIDE` spectrogram frames. */
export function computeCryLogits(spectrogram: Spectrogram): number[] {
  const input = computeNetworkInput(spectrogram);
  return zip(...loadNetworks().map(network => runNetwork(network, input))).map(computeMean);
}

/**
 * Whether each spectrogram frame holds crying. Pauses of up to a second, and the 0.3 s before and
 * after a bout, count as crying.
 */
export function detectCryFrames(spectrogram: Spectrogram): boolean[] {
  const logits = computeCryLogits(spectrogram);
  const smoothedLogits = logits.map((_, index) =>
    computeMean(logits.slice(Math.max(index - SMOOTHING_RADIUS, 0), index + SMOOTHING_RADIUS + 1)),
  );
  return range(spectrogram.frameCount).map(
    frame => smoothedLogits[Math.floor(frame / TIME_STRIDE)] > MIN_CRY_LOGIT,
  );
}
