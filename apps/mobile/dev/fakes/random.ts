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

export function pickInteger(min: number, max: number, getRandom: () => number): number {
  return min + Math.floor(getRandom() * (max - min + 1));
}

export function createUuid(getRandom: () => number): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    pickInteger(0, 15, getRandom).toString(16),
  );
}
