const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator: equal seeds give equal sequences in [0, 1). `seed` is a positive integer. */
export function createSeededRandom(seed = 123_456_789): () => number {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
