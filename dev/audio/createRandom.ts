/** Returns a number from 0 (inclusive) to 1 (exclusive). */
export type Random = () => number;

const MODULUS = 2 ** 32;

/** A linear congruential generator: the same `seed` gives the same sequence on every engine. */
export function createRandom(seed: number): Random {
  // Knuth's multiplicative hash separates the sequences of consecutive seeds.
  let state = (seed * 2654435761) % MODULUS;
  return () => {
    state = (state * 1664525 + 1013904223) % MODULUS;
    return state / MODULUS;
  };
}

export function drawUniform(random: Random, min: number, max: number): number {
  return min + (max - min) * random();
}

export function drawItem<Item>(random: Random, items: readonly Item[]): Item {
  return items[Math.floor(random() * items.length)];
}
