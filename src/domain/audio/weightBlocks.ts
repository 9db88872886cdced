import {range} from 'd3-array';

export const BLOCK_SIZE = 8;

/**
 * Eight consecutive weights for an unrolled multiply-add loop. Hermes caches named property reads
 * but not indexed ones, so these fields are several times faster to read than array elements.
 */
export type WeightBlock = Record<'w0' | 'w1' | 'w2' | 'w3' | 'w4' | 'w5' | 'w6' | 'w7', number>;

/** The length of `weights` is a multiple of `BLOCK_SIZE`. */
export function splitIntoBlocks(weights: ArrayLike<number>): WeightBlock[] {
  return range(0, weights.length, BLOCK_SIZE).map(start => ({
    w0: weights[start],
    w1: weights[start + 1],
    w2: weights[start + 2],
    w3: weights[start + 3],
    w4: weights[start + 4],
    w5: weights[start + 5],
    w6: weights[start + 6],
    w7: weights[start + 7],
  }));
}
