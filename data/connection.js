import { disableNetwork, doc, enableNetwork } from "firebase/firestore";

// Maps a Firestore instance to its latest reconnection, `{ startedAtMs, isRunning, completion }`.
const reconnections = new WeakMap();

async function restartNetwork(firestore, reconnection) {
  try {
    await disableNetwork(firestore);
    await enableNetwork(firestore);
  } finally {
    reconnection.isRunning = false;
  }
}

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
  reconnection.completion = restartNetwork(firestore, reconnection);
  await reconnection.completion;
}

/** Returns `read()`, and repeats it whenever a reconnection has made it fail. */
export async function readAcrossReconnections(firestore, read) {
  const previous = reconnections.get(firestore);
  await previous?.completion;
  try {
    return await read();
  } catch (error) {
    if (error.code !== "unavailable" || reconnections.get(firestore) === previous) throw error;
    return readAcrossReconnections(firestore, read);
  }
}

/** No such document exists, and no screen listens to it, so only the server can answer for it. */
export function getHeartbeatReference(firestore) {
  return doc(firestore, "deployment", "heartbeat");
}
