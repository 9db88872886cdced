import {range, sum, zip} from 'd3-array';
import {mean} from 'simple-statistics';
import type {Spectrogram} from '../../audio/types';
import {applyLayer, type FeatureMap} from './applyLayer';
import {loadNetworks, type Network, type Output} from './loadNetworks';

export type Logits = {
  /** The kind of sound in the whole clip, in the order of `LABELS`. */
  labelLogits: number[];
  /** The log-odds of crying, given a cry in the clip, one per `TIME_STRIDE` spectrogram frames. */
  frameLogits: number[];
};

export const TIME_STRIDE = 4;
/** Detail more than 40 dB below the clip's mean power is ignored. */
const POWER_FLOOR = 1e-4;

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

/** Returns each frame's channels. With one band, positions are frames and columns are channels. */
function unpackFrames(featureMap: FeatureMap): number[][] {
  const {frameCount, channelCount, values, columns, positionStarts} = featureMap;
  return range(frameCount).map(frame => {
    const channels = new Array<number>(channelCount).fill(0);
    for (let index = positionStarts[frame]; index < positionStarts[frame + 1]; index++) {
      channels[columns[index]] = values[index];
    }
    return channels;
  });
}

function applyOutput({weights, bias}: Output, inputs: number[]): number {
  return bias + sum(inputs, (input, index) => input * weights[index]);
}

function runNetwork({layers, labelOutputs, frameOutput}: Network, input: FeatureMap): Logits {
  const frames = unpackFrames(layers.reduce(applyLayer, input));
  const channels = zip(...frames);
  const summary = [...channels.map(mean), ...channels.map(values => Math.max(...values))];
  return {
    labelLogits: labelOutputs.map(output => applyOutput(output, summary)),
    frameLogits: frames.map(frame => applyOutput(frameOutput, frame)),
  };
}

/** Returns the mean of the bundled networks' logits. */
export function computeLogits(spectrogram: Spectrogram): Logits {
  const input = computeNetworkInput(spectrogram);
  const results = loadNetworks().map(network => runNetwork(network, input));
  return {
    labelLogits: zip(...results.map(result => result.labelLogits)).map(mean),
    frameLogits: zip(...results.map(result => result.frameLogits)).map(mean),
  };
}
