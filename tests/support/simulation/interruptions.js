const UNINTERRUPTED_SAVE_COUNT = 15;
// When the request reaches the server. "never" interrupts a save before its request leaves,
// "beforeFailure" after its commit, and the others while it is in flight.
const DELIVERY_TIMES = ["never", "beforeFailure", "afterCheck", "duringChoice", "afterChoice"];

/** Every combination of delivery time, a kill or only a network error, and the user's choice. */
export const INTERRUPTIONS = DELIVERY_TIMES.flatMap((deliveryTime) =>
  [true, false].flatMap((isKilled) =>
    ["resend", "discard"].map((choice) => ({ deliveryTime, isKilled, choice })),
  ),
);

/** Samples interruptions, or null for none, without replacement, so a short run has each of them. */
export function createInterruptionPool() {
  const interruptions = [];
  return {
    takeInterruption(random) {
      if (interruptions.length === 0) {
        interruptions.push(...INTERRUPTIONS, ...Array(UNINTERRUPTED_SAVE_COUNT).fill(null));
      }
      return interruptions.splice(random.nextInteger(0, interruptions.length - 1), 1)[0];
    },
    returnInterruption: (interruption) => interruptions.push(interruption),
  };
}
