import { setTimeout as delay } from "node:timers/promises";

// One stalled task must not block the others of its key.
const QUEUE_TIMEOUT_MS = 3000;

const lastTasksByKey = new Map();

/**
 * Runs `task` after this instance's earlier tasks with the same `key`, or after a timeout. It
 * reduces conflicts between optimistic commits, and is not a lock.
 */
export async function runQueued(key, task) {
  const previousTask = Promise.allSettled([lastTasksByKey.get(key)]);
  const timeout = delay(QUEUE_TIMEOUT_MS, null, { ref: false });
  const currentTask = Promise.race([previousTask, timeout]).then(() => task());
  lastTasksByKey.set(key, currentTask);
  try {
    return await currentTask;
  } finally {
    if (lastTasksByKey.get(key) === currentTask) lastTasksByKey.delete(key);
  }
}
