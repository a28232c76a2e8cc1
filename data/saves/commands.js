// These go through a callable, because the Firestore SDK starts no request while a commit hangs.
import { callOperation } from "../callOperation.js";

/** Returns the `{ status, result }` of a pending save, or null when the server has no record of it. */
export function readSave(client, { saveId, operation, collectionName }) {
  return callOperation(client, "orders", "readSave", { saveId, operation, collectionName });
}

/**
 * Claims the id of a pending save, so that a delayed request cannot commit. Returns what `readSave`
 * then does: the `status` is "stored" if the request committed first.
 */
export function discardSave(client, { saveId, operation, collectionName }) {
  return callOperation(client, "orders", "discardSave", { saveId, operation, collectionName });
}
