import {toByteArray} from 'base64-js';
import {range, sum} from 'd3-array';
import model from '../../../assets/models/cryDetector.json';
import type {Spectrogram} from '../../audio/types';
import {splitIntoBlocks} from '../../audio/weightBlocks';
import {applyLayer, type FeatureMap, type Layer} from './applyLayer';

/** Detail more than 40 dB below the clip's mean power is ignored. */
const POWER_FLOOR = 1e-4;
/** Spectrogram frames per network output. */
const TIME_STRIDE = model.layers.reduce((stride, layer) => stride * layer.timeAxis.stride, 1);

function decodeWeights({scale, int16Base64}: {scale: number; int16Base64: string}): Float32Array {
  const integers = new Int16Array(toByteArray(int16Base64).buffer);
  return new Float32Array(integers).map(integer => integer * scale);
}

/** Decoded on use, so that the weights add nothing to the app's launch. */
function loadLayers(): Layer[] {
  return model.layers.map(layer => ({
    ...layer,
    biases: splitIntoBlocks(layer.biases),
    weights: splitIntoBlocks(decodeWeights(layer.weights)),
  }));
}

/** Log power relative to the clip's mean, which makes the detector independent of gain. */
function computeNetworkInput({power, frameCount, bandCount}: Spectrogram): FeatureMap {
  const meanPower = sum(power) / power.length + 1e-20;
  const values = power.map(bandPower => Math.log10(bandPower / meanPower + POWER_FLOOR) + 2);
  return {values, frameCount, bandCount, channelCount: 1};
}

/** The log-odds of crying, one per `TIME_STRIDE` spectrogram frames. */
export function computeCryLogits(spectrogram: Spectrogram): number[] {
  const {values, frameCount, channelCount} = loadLayers().reduce(
    applyLayer,
    computeNetworkInput(spectrogram),
  );
  return range(frameCount).map(
    frame =>
      model.outputBias +
      sum(
        model.outputWeights,
        (weight, channel) => weight * values[frame * channelCount + channel],
      ),
  );
}

/** Whether each spectrogram frame holds crying. Breath pauses of up to a second count as crying. */
export function detectCryFrames(spectrogram: Spectrogram): boolean[] {
  const logits = computeCryLogits(spectrogram);
  return range(spectrogram.frameCount).map(frame => logits[Math.floor(frame / TIME_STRIDE)] > 0);
}
