export type RandomSource = () => number;

/** Returns a generator of numbers in [0, 1) that depends only on `seeds`, so that adjacent tiles agree. */
export function createRandomSource(...seeds: number[]): RandomSource {
  let state = seeds.reduce((hash, seed) => Math.imul(hash ^ (hash >>> 15) ^ seed, 0x9e3779b1), 0x2545f491);

  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) | 0;
    return (Math.imul(state ^ (state >>> 16), 0x85ebca6b) >>> 0) / 2 ** 32;
  };
}
