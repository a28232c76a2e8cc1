import { beforeAuthStateChanged } from "firebase/auth";
import { limit, query, serverTimestamp, where } from "firebase/firestore";
import { POSITION_INTERVAL_MS } from "../../domain/deliveries/driverPosition.js";
import { getBusinessCollection, getBusinessDocument } from "../references.js";
import { runSave } from "../runSave.js";

const MAX_DRIVER_COUNT = 200;

export function queryActiveDrivers(client) {
  return query(
    getBusinessCollection(client, "staff"),
    where("role", "==", "driver"),
    where("active", "==", true),
    limit(MAX_DRIVER_COUNT),
  );
}

export function queryDriverPositions(client) {
  return query(getBusinessCollection(client, "driverPositions"), limit(MAX_DRIVER_COUNT));
}

/** Returns the signed-in driver's `{ publishPosition, removePosition }`. */
export function createPositionPublisher(client) {
  const reference = getBusinessDocument(client, "driverPositions", client.userId);
  let pendingWrite = null;
  let publishedAtMs = -Infinity;

  // Writes run in call order, so a slow update cannot restore a removed position.
  function enqueueWrite(write) {
    pendingWrite = Promise.allSettled([pendingWrite]).then(() => runSave(client, {}, write));
    return pendingWrite;
  }

  /** Resolves to false, without a write, within POSITION_INTERVAL_MS of the previous one. */
  async function publishPosition({ lat, lng }) {
    // Not performance.now(), which stops while Android sleeps between two positions.
    const nowMs = Date.now();
    if (Math.abs(nowMs - publishedAtMs) < POSITION_INTERVAL_MS) return false;
    publishedAtMs = nowMs;
    const fields = { driverId: client.userId, lat, lng, at: serverTimestamp() };
    await enqueueWrite((transaction) => transaction.set(reference, fields));
    return true;
  }

  async function removePosition() {
    publishedAtMs = -Infinity;
    await enqueueWrite((transaction) => transaction.delete(reference));
  }

  return { publishPosition, removePosition };
}

/** Awaits `callback` while the user can still write. Returns the unsubscribe function. */
export function runBeforeSignOut(client, callback) {
  return beforeAuthStateChanged(client.auth, async (nextUser) => {
    if (nextUser?.uid !== client.userId) await callback();
  });
}
