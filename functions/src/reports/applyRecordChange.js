import { FieldValue } from "firebase-admin/firestore";
import { listAuditEvents } from "../../../domain/audit/auditEvents.js";
import { calculateSummaryDeltas } from "../../../domain/reports/calculateSummaries.js";
import { mapTotals } from "../../../domain/reports/totals.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";
import { runSummaryTransaction } from "./summaryTransaction.js";

async function readLookups(businessReference, { branchId, originBranchId = branchId }) {
  const branchReferences = [...new Set([branchId, originBranchId])].map((id) =>
    businessReference.collection("branches").doc(id),
  );
  const branches = await firestore.getAll(...branchReferences);

  return {
    getTimeZone: (id) => branches.find((branch) => branch.id === id).get("timeZone"),
    // A new step occurs in the current branch. Earlier steps cancel out of the delta.
    getHoldingBranchId: () => branchId,
  };
}

function writeAuditEvents(businessReference, auditEvents) {
  const collection = businessReference.collection("auditEvents");
  return Promise.all(auditEvents.map(({ id, ...fields }) => collection.doc(id).set(fields)));
}

function addSummaryDeltas(businessReference, event, deltas) {
  return runSummaryTransaction(businessReference, event.id, (transaction, rebuildTime) => {
    const isCountedByRebuild = rebuildTime && event.data.after.updateTime <= rebuildTime;
    if (isCountedByRebuild) return;

    for (const { id, totals, ...fields } of deltas) {
      transaction.set(
        businessReference.collection("summaries").doc(id),
        { ...fields, totals: mapTotals(totals, (value) => FieldValue.increment(value)) },
        { merge: true },
      );
    }
  });
}

/**
 * Writes the audit events and updates the summaries for `previousRecords` becoming `records`, once
 * for each `event.id`. `changedRecord` is the record whose write raised `event`.
 */
export async function applyRecordChange(event, changedRecord, { previousRecords = {}, records }) {
  const businessReference = getBusinessReference(event.params.businessId);
  const lookups = await readLookups(businessReference, changedRecord);
  // First and in their own commits, so that a failing summary cannot suppress them.
  await writeAuditEvents(businessReference, listAuditEvents(previousRecords, records, lookups));

  const deltas = calculateSummaryDeltas(previousRecords, records, lookups);
  if (deltas.length > 0) await addSummaryDeltas(businessReference, event, deltas);
}
