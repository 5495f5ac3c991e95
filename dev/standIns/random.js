const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Returns a generator of numbers in [0, 1) that repeats for the same positive integer `seed` (MINSTD). */
export function createSeededRandom(seed) {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
