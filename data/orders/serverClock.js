import { callOperation } from "../callOperation.js";

export function readServerTimeMs(client) {
  return callOperation(client, "orders", "readServerTimeMs");
}

/** Returns the `serverClock` adapter. */
export function createServerClock(firebase) {
  return { readTimeMs: () => readServerTimeMs(firebase) };
}
