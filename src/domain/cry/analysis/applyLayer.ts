import {BLOCK_SIZE, type WeightBlock} from '../../audio/weightBlocks';

/** Activations in the order frame, band, channel. Most are 0 after ReLU, and are not stored. */
export type FeatureMap = {
  frameCount: number;
  bandCount: number;
  channelCount: number;
  values: Float32Array;
  /** For each value, `band * channelCount + channel`. */
  columns: Int32Array;
  /** For each position, `frame * bandCount + band`, its first index in `values`; then the count. */
  positionStarts: Int32Array;
};

type Axis = {kernelSize: number; stride: number; padding: number; dilation: number};

export type Layer = {
  timeAxis: Axis;
  /** Its dilation is 1. */
  bandAxis: Axis;
  /** Outputs up to this value become 0. */
  minActivation: number;
  /** One block for every eight output channels. */
  biases: WeightBlock[];
  /** In the order output block, kernel frame, kernel band, input channel. */
  weights: WeightBlock[];
};

function computeOutputSize(
  inputSize: number,
  {kernelSize, stride, padding, dilation}: Axis,
): number {
  return Math.floor((inputSize + 2 * padding - dilation * (kernelSize - 1) - 1) / stride) + 1;
}

/** Writes the convolution at the output position (`frame`, `band`) to `sums`, one per channel. */
function convolvePosition(
  input: FeatureMap,
  layer: Layer,
  frame: number,
  band: number,
  sums: Float32Array,
): void {
  const {values, columns, positionStarts, frameCount, bandCount, channelCount} = input;
  const {timeAxis, bandAxis, weights, biases} = layer;
  const firstFrame = frame * timeAxis.stride - timeAxis.padding;
  const firstBand = band * bandAxis.stride - bandAxis.padding;
  const {kernelSize: tapCount, dilation} = timeAxis;
  // Taps and bands outside the input would read zero padding, and are skipped.
  const startTap = Math.max(Math.ceil(-firstFrame / dilation), 0);
  const endTap = Math.min(Math.ceil((frameCount - firstFrame) / dilation), tapCount);
  const startBand = Math.max(firstBand, 0);
  const endBand = Math.min(firstBand + bandAxis.kernelSize, bandCount);

  for (let block = 0; block < biases.length; block++) {
    let {w0: sum0, w1: sum1, w2: sum2, w3: sum3} = biases[block];
    let {w4: sum4, w5: sum5, w6: sum6, w7: sum7} = biases[block];
    for (let tap = startTap; tap < endTap; tap++) {
      const framePosition = (firstFrame + tap * dilation) * bandCount;
      // The bands of one frame are adjacent in `values`, as their weights are in `weights`.
      const kernelRow = block * tapCount + tap;
      const weightOffset = (kernelRow * bandAxis.kernelSize - firstBand) * channelCount;
      const end = positionStarts[framePosition + endBand];
      for (let index = positionStarts[framePosition + startBand]; index < end; index++) {
        const value = values[index];
        const {w0, w1, w2, w3, w4, w5, w6, w7} = weights[weightOffset + columns[index]];
        sum0 += value * w0;
        sum1 += value * w1;
        sum2 += value * w2;
        sum3 += value * w3;
        sum4 += value * w4;
        sum5 += value * w5;
        sum6 += value * w6;
        sum7 += value * w7;
      }
    }
    const channel = block * BLOCK_SIZE;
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

/** A zero-padded 2-D convolution followed by a thresholded ReLU. */
export function applyLayer(input: FeatureMap, layer: Layer): FeatureMap {
  const frameCount = computeOutputSize(input.frameCount, layer.timeAxis);
  const bandCount = computeOutputSize(input.bandCount, layer.bandAxis);
  const channelCount = layer.biases.length * BLOCK_SIZE;
  const values = new Float32Array(frameCount * bandCount * channelCount);
  const columns = new Int32Array(values.length);
  const positionStarts = new Int32Array(frameCount * bandCount + 1);
  const sums = new Float32Array(channelCount);

  let valueCount = 0;
  for (let frame = 0; frame < frameCount; frame++) {
    for (let band = 0; band < bandCount; band++) {
      convolvePosition(input, layer, frame, band, sums);
      for (let channel = 0; channel < channelCount; channel++) {
        if (sums[channel] > layer.minActivation) {
          values[valueCount] = sums[channel];
          columns[valueCount] = band * channelCount + channel;
          valueCount++;
        }
      }
      positionStarts[frame * bandCount + band + 1] = valueCount;
    }
  }
  return {frameCount, bandCount, channelCount, values, columns, positionStarts};
}
