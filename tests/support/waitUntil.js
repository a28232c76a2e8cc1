import { setTimeout as delay } from "node:timers/promises";

const POLL_INTERVAL_MS = 100;

/** Calls `assertion` until it stops throwing, and returns its result. */
export async function waitUntil(assertion, timeoutMs = 60_000) {
  const deadlineMs = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadlineMs) throw error;
      await delay(POLL_INTERVAL_MS);
    }
  }
}
