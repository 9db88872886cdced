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
  /** One per output channel; the count is a multiple of `BLOCK_SIZE`. */
  biases: number[];
  /** In the order kernel frame, kernel band, input channel, output channel. */
  weights: number[];
};

/** The non-zero inputs under the kernel, each with the index of its first weight. */
type Patch = {values: number[]; weightIndices: number[]; length: number};

/** Output channels summed together, so that each input is read once for all of them. */
const BLOCK_SIZE = 8;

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
  const {values, weightIndices} = patch;
  const outputChannelCount = layer.biases.length;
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
          weightIndices[length] = (kernelStart + channel) * outputChannelCount;
          length++;
        }
      }
    }
  }
  patch.length = length;
}

/** Writes the weighted sum of `patch` for each output channel to `sums`. */
function multiplyPatch(
  {values, weightIndices, length}: Patch,
  weights: number[],
  sums: number[],
): void {
  for (let channel = 0; channel < sums.length; channel += BLOCK_SIZE) {
    let [sum0, sum1, sum2, sum3, sum4, sum5, sum6, sum7] = [0, 0, 0, 0, 0, 0, 0, 0];
    for (let index = 0; index < length; index++) {
      const value = values[index];
      const start = weightIndices[index] + channel;
      sum0 += value * weights[start];
      sum1 += value * weights[start + 1];
      sum2 += value * weights[start + 2];
      sum3 += value * weights[start + 3];
      sum4 += value * weights[start + 4];
      sum5 += value * weights[start + 5];
      sum6 += value * weights[start + 6];
      sum7 += value * weights[start + 7];
    }
    sums[channel] = sum0;
    sums[channel + 1] = sum1;
    sums[channel + 2] = sum2;
    sums[channel + 3] = sum3;
    sums[channel + 4] = sum4;
    sums[channel + 5] = sum5;
    sums[channel + 6] = sum6;
    sums[channel + 7] = sum7;
  }
}

/** A zero-padded 2-D convolution, an optional residual connection, and ReLU. */
export function applyLayer(input: FeatureMap, layer: Layer): FeatureMap {
  const {biases, weights, isResidual} = layer;
  const frameCount = computeOutputSize(input.frameCount, layer.timeAxis);
  const bandCount = computeOutputSize(input.bandCount, layer.bandAxis);
  const channelCount = biases.length;
  const values = new Float32Array(frameCount * bandCount * channelCount);
  const patch: Patch = {values: [], weightIndices: [], length: 0};
  const sums = new Array<number>(channelCount).fill(0);

  for (let frame = 0; frame < frameCount; frame++) {
    for (let band = 0; band < bandCount; band++) {
      gatherPatch(input, layer, frame, band, patch);
      multiplyPatch(patch, weights, sums);
      const start = (frame * bandCount + band) * channelCount;
      for (let channel = 0; channel < channelCount; channel++) {
        const residual = isResidual ? input.values[start + channel] : 0;
        const activation = sums[channel] + biases[channel] + residual;
        if (activation > 0) {
          values[start + channel] = activation;
        }
      }
    }
  }
  return {values, frameCount, bandCount, channelCount};
}
