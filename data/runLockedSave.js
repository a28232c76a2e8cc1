import { getDocsFromServer, serverTimestamp } from "firebase/firestore";
import { toRecord } from "../domain/record.js";
import { getBusinessDocument } from "./references.js";
import { runSave } from "./runSave.js";

/**
 * Runs a save that depends on the result of `query`, such as a check for a unique name, and calls
 * `write(transaction, records)`. A client transaction cannot protect a query, so each such save
 * also writes `locks/{lockId}`: of two concurrent saves, the second retries and sees the first.
 *
 * No listener may use the same `query`, or the SDK would answer from that listener's older result.
 */
export function runLockedSave(client, { lockId, query }, write) {
  const lockReference = getBusinessDocument(client, "locks", lockId);

  return runSave(client, { lock: lockReference }, async (transaction) => {
    const snapshot = await getDocsFromServer(query);
    const result = await write(transaction, snapshot.docs.map(toRecord));
    transaction.set(lockReference, { updatedAt: serverTimestamp() });
    return result;
  });
}
