/** Returns a number in [0, 1). */
export type Random = () => number;

/** MurmurHash3's 32-bit finalizer. */
function mixBits(value: number): number {
  let bits = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return (bits ^ (bits >>> 16)) >>> 0;
}

/** A SplitMix32 generator. Equal `seeds` give equal sequences. */
export function createSeededRandom(...seeds: number[]): Random {
  const increment = 0x9e3779b9;
  let state = seeds.reduce(
    (hash, seed) => mixBits((hash + increment) ^ seed),
    0,
  );
  return () => {
    state = (state + increment) | 0;
    return mixBits(state) / 2 ** 32;
  };
}
