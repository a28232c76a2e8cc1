import { listAuditEvents } from "../../../domain/audit/auditEvents.js";
import { TIME_ZONES } from "../../../domain/businessDate.js";
import {
  calculateSummaryDeltas,
  changesDatedTotals,
} from "../../../domain/reports/calculateSummaries.js";
import { storeAuditEventOnce } from "../audit/writeAuditEvents.js";
import { reconcileVariance } from "../cash/reconcileVariance.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";
import { runSummaryTransaction, writeSummaryDeltas } from "./summaryTransaction.js";

async function readTimeZoneLookup(businessReference, records) {
  const branchIds = records.flatMap(({ branchId, originBranchId = branchId }) => [
    branchId,
    originBranchId,
  ]);
  const branchReferences = [...new Set(branchIds)].map((id) =>
    businessReference.collection("branches").doc(id),
  );
  const branches = await firestore.getAll(...branchReferences);
  return (id) => branches.find((branch) => branch.id === id).get("timeZone");
}

function addSummaryDeltas(businessReference, event, deltas) {
  return runSummaryTransaction(businessReference, event.id, (transaction, rebuildTime) => {
    const isCountedByRebuild = rebuildTime && event.data.after.updateTime <= rebuildTime;
    if (!isCountedByRebuild) writeSummaryDeltas(transaction, businessReference, deltas);
  });
}

/**
 * Writes the audit events and updates the summaries for `previousRecords` becoming `records`, once
 * for each `event.id`. Both map collection names to lists of records. It also updates the net
 * variance of each closed session that a record corrects.
 */
export async function applyRecordChange(event, { previousRecords = {}, records }) {
  const { businessId } = event.params;
  const businessReference = getBusinessReference(businessId);
  const newestFirst = [records, previousRecords].flatMap(Object.values).flat();
  const lookups = {
    getTimeZone: changesDatedTotals(previousRecords, records)
      ? await readTimeZoneLookup(businessReference, newestFirst)
      : () => TIME_ZONES[0],
    // A new step occurs in the current branch. Earlier steps cancel out of the delta.
    getHoldingBranchId: (order) => newestFirst.find(({ id }) => id === order.id).branchId,
  };
  // First and in their own commits, so that a failing summary cannot suppress them.
  const auditEvents = listAuditEvents(previousRecords, records, lookups);
  await Promise.all(auditEvents.map((auditEvent) => storeAuditEventOnce(businessId, auditEvent)));

  const deltas = calculateSummaryDeltas(previousRecords, records, lookups);
  if (deltas.length > 0) await addSummaryDeltas(businessReference, event, deltas);

  const sessionIds = newestFirst
    .map(({ correctedSessionId }) => correctedSessionId)
    .filter(Boolean);
  for (const sessionId of new Set(sessionIds)) await reconcileVariance(businessId, sessionId);
}
