import { FieldValue, GrpcStatus } from "firebase-admin/firestore";
import { DAY_MS } from "../../../domain/duration.js";
import { mapTotals } from "../../../domain/reports/totals.js";
import { firestore } from "../shared/firebase.js";

// Longer than the 24 hours for which Cloud Functions retries an event.
const PROCESSED_EVENT_TTL_MS = 7 * DAY_MS;

/** This document's `updateTime` is the read time of the business's latest rebuild. */
export function getRebuildReference(businessReference) {
  return businessReference.collection("summaryRebuilds").doc("latest");
}

/**
 * Commits `write(transaction, rebuildTime)` at most once for each `eventId`. `rebuildTime` is
 * undefined before the first rebuild, and no rebuild can start between its read and the commit.
 */
export async function runSummaryTransaction(businessReference, eventId, write) {
  try {
    await firestore.runTransaction(async (transaction) => {
      const rebuild = await transaction.get(getRebuildReference(businessReference));
      await write(transaction, rebuild.updateTime);
      transaction.create(businessReference.collection("processedEvents").doc(eventId), {
        expiresAt: new Date(Date.now() + PROCESSED_EVENT_TTL_MS),
      });
    });
  } catch (error) {
    // `create` rejects the whole commit of a repeated `eventId`.
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
  }
}

export function writeSummaryDeltas(transaction, businessReference, deltas) {
  for (const { id, totals, ...fields } of deltas) {
    transaction.set(
      businessReference.collection("summaries").doc(id),
      { ...fields, totals: mapTotals(totals, (value) => FieldValue.increment(value)) },
      { merge: true },
    );
  }
}
