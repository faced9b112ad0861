/** Returns a uniform number in [0, 1). */
export type Random = () => number;

/** Creates a Mulberry32 generator. */
export function createRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** Samples a zero-mean normal distribution with the Box-Muller transform. */
export function sampleGaussian(random: Random, standardDeviation: number): number {
  const radius = Math.sqrt(-2 * Math.log(1 - random()));
  return standardDeviation * radius * Math.cos(2 * Math.PI * random());
}

export function shuffleItems<Item>(items: readonly Item[], random: Random): Item[] {
  return items
    .map((item) => ({ item, key: random() }))
    .sort((first, second) => first.key - second.key)
    .map(({ item }) => item);
}
