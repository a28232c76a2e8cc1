import { randomUUID } from "node:crypto";
import {
  CORRECTING_COLLECTIONS,
  planVarianceReconciliation,
} from "../../../domain/cash/laterCorrections.js";
import { toRecord } from "../../../domain/record.js";
import { applyWrites } from "../shared/applyWrites.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";
import { readSessionRecords } from "./sessionRecords.js";

/** Stores the net variance of the closed `sessionId`, from all the records that correct it. */
export function reconcileVariance(businessId, sessionId) {
  const businessReference = getBusinessReference(businessId);
  return firestore.runTransaction(async (transaction) => {
    const records = await readSessionRecords(transaction, businessReference, sessionId);
    for (const name of CORRECTING_COLLECTIONS) {
      const query = businessReference.collection(name).where("correctedSessionId", "==", sessionId);
      records[name] = (await transaction.get(query)).docs.map(toRecord);
    }
    const writes = planVarianceReconciliation(records, { sourceId: randomUUID(), at: new Date() });
    applyWrites(transaction, businessId, writes);
  });
}
