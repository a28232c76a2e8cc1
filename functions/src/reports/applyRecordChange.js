import { FieldValue, GrpcStatus } from "firebase-admin/firestore";
import { listAuditEvents } from "../../../domain/audit/auditEvents.js";
import { DAY_MS } from "../../../domain/duration.js";
import { calculateSummaryDeltas } from "../../../domain/reports/calculateSummaries.js";
import { mapTotals } from "../../../domain/reports/totals.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";

// Longer than the 24 hours for which Cloud Functions retries an event.
const PROCESSED_EVENT_TTL_MS = 7 * DAY_MS;

/** Returns null when the business has been erased. */
async function readLookups(businessReference, { branchId, originBranchId = branchId }) {
  const branchReferences = [...new Set([branchId, originBranchId])].map((id) =>
    businessReference.collection("branches").doc(id),
  );
  const [business, ...branches] = await firestore.getAll(businessReference, ...branchReferences);
  if (!business.exists || branches.some((branch) => !branch.exists)) return null;

  return {
    getTimeZone: (id) => branches.find((branch) => branch.id === id).get("timeZone"),
    // A new step occurs in the current branch. Earlier steps cancel out of the delta.
    getHoldingBranchId: () => branchId,
  };
}

/**
 * Updates the summaries and writes the audit events for `previousRecords` becoming `records`, once
 * for each `event.id`. `changedRecord` is the record whose write raised `event`.
 */
export async function applyRecordChange(event, changedRecord, { previousRecords = {}, records }) {
  const businessReference = getBusinessReference(event.params.businessId);
  const lookups = await readLookups(businessReference, changedRecord);
  if (!lookups) return;
  const deltas = calculateSummaryDeltas(previousRecords, records, lookups);
  const auditEvents = listAuditEvents(previousRecords, records, lookups);
  if (deltas.length === 0 && auditEvents.length === 0) return;

  const batch = firestore.batch();
  batch.create(businessReference.collection("processedEvents").doc(event.id), {
    expiresAt: new Date(Date.now() + PROCESSED_EVENT_TTL_MS),
  });
  for (const { id, totals, ...fields } of deltas) {
    batch.set(
      businessReference.collection("summaries").doc(id),
      { ...fields, totals: mapTotals(totals, (value) => FieldValue.increment(value)) },
      { merge: true },
    );
  }
  for (const { id, ...fields } of auditEvents) {
    batch.set(businessReference.collection("auditEvents").doc(id), fields);
  }

  try {
    await batch.commit();
  } catch (error) {
    // `create` rejects the whole batch of a repeated event.
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
  }
}
