import {BLOCK_SIZE, type WeightBlock} from '../../audio/weightBlocks';

/** Activations in the order frame, band, channel. */
export type FeatureMap = {
  values: Float32Array;
  frameCount: number;
  bandCount: number;
  channelCount: number;
};

type Axis = {kernelSize: number; stride: number; padding: number; dilation: number};

export type Layer = {
  timeAxis: Axis;
  bandAxis: Axis;
  isResidual: boolean;
  /** One per output channel. */
  biases: WeightBlock[];
  /** In the order kernel frame, kernel band, input channel, output channel. */
  weights: WeightBlock[];
};

/** The non-zero inputs under the kernel, each with the index of its first weight block. */
type Patch = {values: number[]; blockIndices: number[]; length: number};

function computeOutputSize(
  inputSize: number,
  {kernelSize, stride, padding, dilation}: Axis,
): number {
  return Math.floor((inputSize + 2 * padding - dilation * (kernelSize - 1) - 1) / stride) + 1;
}

/** Fills `patch` for one output position. Most inputs are 0 after ReLU, and are left out. */
function gatherPatch(
  input: FeatureMap,
  layer: Layer,
  frame: number,
  band: number,
  patch: Patch,
): void {
  const {values: inputValues, frameCount, bandCount, channelCount} = input;
  const {timeAxis, bandAxis} = layer;
  const {values, blockIndices} = patch;
  const blockCount = layer.biases.length;
  let length = 0;
  for (let timeTap = 0; timeTap < timeAxis.kernelSize; timeTap++) {
    const inputFrame = frame * timeAxis.stride + timeTap * timeAxis.dilation - timeAxis.padding;
    for (let bandTap = 0; bandTap < bandAxis.kernelSize; bandTap++) {
      const inputBand = band * bandAxis.stride + bandTap * bandAxis.dilation - bandAxis.padding;
      if (inputFrame < 0 || inputFrame >= frameCount || inputBand < 0 || inputBand >= bandCount) {
        continue;
      }
      const inputStart = (inputFrame * bandCount + inputBand) * channelCount;
      const kernelStart = (timeTap * bandAxis.kernelSize + bandTap) * channelCount;
      for (let channel = 0; channel < channelCount; channel++) {
        const value = inputValues[inputStart + channel];
        if (value !== 0) {
          values[length] = value;
          blockIndices[length] = (kernelStart + channel) * blockCount;
          length++;
        }
      }
    }
  }
  patch.length = length;
}

/** Writes the output channels of one position to `output`, from `outputStart`. */
function multiplyPatch(
  patch: Patch,
  layer: Layer,
  output: Float32Array,
  outputStart: number,
): void {
  const {values, blockIndices, length} = patch;
  const {weights, biases} = layer;
  for (let block = 0; block < biases.length; block++) {
    let {
      w0: sum0,
      w1: sum1,
      w2: sum2,
      w3: sum3,
      w4: sum4,
      w5: sum5,
      w6: sum6,
      w7: sum7,
    } = biases[block];
    for (let index = 0; index < length; index++) {
      const value = values[index];
      const {w0, w1, w2, w3, w4, w5, w6, w7} = weights[blockIndices[index] + block];
      sum0 += value * w0;
      sum1 += value * w1;
      sum2 += value * w2;
      sum3 += value * w3;
      sum4 += value * w4;
      sum5 += value * w5;
      sum6 += value * w6;
      sum7 += value * w7;
    }
    const start = outputStart + block * BLOCK_SIZE;
    output[start] = sum0;
    output[start + 1] = sum1;
    output[start + 2] = sum2;
    output[start + 3] = sum3;
    output[start + 4] = sum4;
    output[start + 5] = sum5;
    output[start + 6] = sum6;
    output[start + 7] = sum7;
  }
}

function convolveFeatureMap(input: FeatureMap, layer: Layer): FeatureMap {
  const frameCount = computeOutputSize(input.frameCount, layer.timeAxis);
  const bandCount = computeOutputSize(input.bandCount, layer.bandAxis);
  const channelCount = layer.biases.length * BLOCK_SIZE;
  const values = new Float32Array(frameCount * bandCount * channelCount);
  const patch: Patch = {values: [], blockIndices: [], length: 0};
  for (let frame = 0; frame < frameCount; frame++) {
    for (let band = 0; band < bandCount; band++) {
      gatherPatch(input, layer, frame, band, patch);
      multiplyPatch(patch, layer, values, (frame * bandCount + band) * channelCount);
    }
  }
  return {values, frameCount, bandCount, channelCount};
}

/** A zero-padded 2-D convolution, an optional residual connection, and ReLU. */
export function applyLayer(input: FeatureMap, layer: Layer): FeatureMap {
  const output = convolveFeatureMap(input, layer);
  const {values} = output;
  const valueCount = values.length;
  for (let index = 0; index < valueCount; index++) {
    const activation = layer.isResidual ? values[index] + input.values[index] : values[index];
    values[index] = activation > 0 ? activation : 0;
  }
  return output;
}
