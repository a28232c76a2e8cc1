import { formatDropId } from "../../../domain/cash/cashDrop.js";
import { DomainError } from "../../../domain/DomainError.js";
import { toRecord } from "../../../domain/record.js";

/** Returns `{ cashSession, correction }`. */
export async function readSessionRecords(transaction, businessReference, sessionId) {
  const snapshots = await transaction.getAll(
    businessReference.collection("cashSessions").doc(sessionId),
    businessReference.collection("cashCorrections").doc(sessionId),
  );
  const [cashSession, correction] = snapshots.map(toRecord);
  if (!cashSession) throw new DomainError("input/invalid", `sessionId ${sessionId} does not exist`);
  return { cashSession, correction };
}

/** Returns the records that hold the counted cash of `sessionId`. */
export async function readCountedCash(transaction, businessReference, sessionId) {
  const snapshots = await transaction.getAll(
    businessReference.collection("cashRemainders").doc(sessionId),
    businessReference.collection("cashDrops").doc(formatDropId("closing", sessionId)),
    businessReference.collection("cashDrops").doc(formatDropId("remainder", sessionId)),
  );
  const [remainder, closingDrop, remainderDrop] = snapshots.map(toRecord);
  const claims = await transaction.get(
    businessReference
      .collection("cashSessions")
      .where("claimedRemainder.sessionId", "==", sessionId),
  );
  const claimant = claims.empty
    ? null
    : await readSessionRecords(transaction, businessReference, claims.docs[0].id);
  return { remainder, closingDrop, remainderDrop, claimant };
}
