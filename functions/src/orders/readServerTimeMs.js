/** An operation that needs no role, and so reads no document. */
export function readServerTimeMs() {
  return Date.now();
}
