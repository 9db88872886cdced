import {toByteArray} from 'base64-js';
import model from '../../../assets/models/cryDetector.json';
import {splitIntoBlocks} from '../../audio/weightBlocks';
import type {Layer} from './applyLayer';

export type Network = {layers: Layer[]; outputWeights: number[]; outputBias: number};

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
