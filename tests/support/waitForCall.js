import { waitUntil } from "./waitUntil.js";

/** Waits for the only call of a fake device's `recorder`, and returns its argument. */
export async function waitForCall(recorder) {
  await waitUntil(() => expect(recorder.calls).toHaveLength(1));
  return recorder.calls[0];
}
