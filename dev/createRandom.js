const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns a deterministic generator (MINSTD) for the positive integer `seed`. */
export function createRandom(seed) {
  let state = (seed * MULTIPLIER) % MODULUS;

  function nextFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  /** `min` and `max` are inclusive. */
  function nextInteger(min, max) {
    return min + Math.floor(nextFraction() * (max - min + 1));
  }

  return {
    nextFraction,
    nextInteger,
    nextBoolean: (probability) => nextFraction() < probability,
    pickItem: (items) => items[nextInteger(0, items.length - 1)],
  };
}
