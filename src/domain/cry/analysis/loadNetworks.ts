import {toByteArray} from 'base64-js';
import model from '../../../assets/models/cryDetector.json';
import {splitIntoBlocks} from '../../audio/weightBlocks';
import type {Layer} from './applyLayer';

export type Output = {weights: number[]; bias: number};

export type Network = {
  layers: Layer[];
  /** One per label, over the last layer's channel means and then its channel maxima. */
  labelOutputs: Output[];
  /** Over the channels of one frame of the last layer. */
  frameOutput: Output;
};

/** The kinds of sound that the networks tell apart, such as `cry`, `laughter` and `cat`. */
export const LABELS: string[] = model.labels;

let cachedNetworks: Network[] | undefined;

function decodeWeights({scale, int16Base64}: {scale: number; int16Base64: string}): Float32Array {
  const integers = new Int16Array(toByteArray(int16Base64).buffer);
  return new Float32Array(integers).map(integer => integer * scale);
}

/** Decodes the bundled networks on first use, so that they add nothing to the app's launch. */
export function loadNetworks(): Network[] {
  cachedNetworks ??= model.networks.map(network => ({
    ...network,
    layers: network.layers.map(layer => ({
      ...layer,
      biases: splitIntoBlocks(layer.biases),
      weights: splitIntoBlocks(decodeWeights(layer.weights)),
    })),
  }));
  return cachedNetworks;
}
