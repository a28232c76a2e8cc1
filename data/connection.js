import { disableNetwork, enableNetwork } from "firebase/firestore";

// Maps a Firestore instance to its latest reconnection, `{ startedAtMs, isRunning }`.
const reconnections = new WeakMap();

/**
 * Restarts the stream that all listeners share, unless a restart is running or began less than
 * `minIntervalMs` ago. A restart fails the one-time reads that are in flight.
 */
export async function reconnectListeners(firestore, { minIntervalMs = 0 } = {}) {
  const previous = reconnections.get(firestore);
  const nowMs = performance.now();
  if (previous && (previous.isRunning || nowMs - previous.startedAtMs < minIntervalMs)) return;

  const reconnection = { startedAtMs: nowMs, isRunning: true };
  reconnections.set(firestore, reconnection);
  try {
    await disableNetwork(firestore);
    await enableNetwork(firestore);
  } finally {
    reconnection.isRunning = false;
  }
}
