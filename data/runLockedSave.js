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
 *
 * The optional `references` are read with the lock. When `isSufficient` holds for those that exist,
 * they are the `records`, which saves the query's round trip.
 */
export function runLockedSave(client, { lockId, query, references = [], isSufficient }, write) {
  const lockReference = getBusinessDocument(client, "locks", lockId);

  return runSave(
    client,
    { ...references, lock: lockReference },
    async (transaction, { lock, ...recordsByIndex }) => {
      const referencedRecords = Object.values(recordsByIndex).filter(Boolean);
      const records = isSufficient?.(referencedRecords)
        ? referencedRecords
        : (await getDocsFromServer(query)).docs.map(toRecord);
      const result = await write(transaction, records);
      transaction.set(lockReference, { updatedAt: serverTimestamp() });
      return result;
    },
  );
}
