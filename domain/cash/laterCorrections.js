import { planAuditEvent } from "../audit/auditEvent.js";
import { sumBy } from "../collections.js";
import { describeVarianceCorrection } from "./auditEvents.js";
import {
  getNetVariance,
  listCountEntries,
  planCorrectionWrite,
  sumVarianceDeltas,
} from "./cashCorrection.js";

/** The collections whose records can name a closed session in `correctedSessionId`. */
export const CORRECTING_COLLECTIONS = ["payments", "expenses", "cashDrops"];

function getPaymentType({ kind, amountIdr }) {
  if (kind === "payment") return "payment";
  return amountIdr < 0 ? "paymentVoid" : "refundVoid";
}

/**
 * Returns what was voided or recorded again after a session closed, oldest first, as entries
 * `{ type, at, reason, expectedCashIdr, record }`. `expectedCashIdr` is the change to the cash that the
 * session should have held.
 */
export function listLaterCorrections({ payments, expenses, cashDrops }) {
  return [
    ...payments.map((record) => ({
      type: getPaymentType(record),
      at: record.createdAt,
      reason: record.reason,
      expectedCashIdr: record.method === "cash" ? record.amountIdr : 0,
      record,
    })),
    ...expenses.map((record) => ({
      type: "expenseVoid",
      at: record.voided.at,
      reason: record.voidReason,
      expectedCashIdr: record.amountIdr,
      record,
    })),
    ...cashDrops.map((record) => ({
      type: "dropVoid",
      at: record.resolution.at,
      reason: record.resolution.reason,
      expectedCashIdr: record.amountIdr,
      record,
    })),
  ].sort((first, second) => first.at - second.at);
}

export function calculateNetVariance({ varianceIdr }, { countEntries, laterCorrections }) {
  const expectedCashDeltaIdr = sumBy(laterCorrections, ({ expectedCashIdr }) => expectedCashIdr);
  return varianceIdr + sumVarianceDeltas(countEntries) - expectedCashDeltaIdr;
}

/**
 * Returns the writes that bring the stored net variance up to date, and none if it is. `records` is
 * `{ cashSession, correction }`, with the session's records of each of CORRECTING_COLLECTIONS.
 */
export function planVarianceReconciliation(records, { sourceId, at }) {
  const { cashSession, correction } = records;
  const laterCorrections = listLaterCorrections(records);
  const countEntries = listCountEntries(correction);
  const deltaIdr =
    calculateNetVariance(cashSession, { countEntries, laterCorrections }) -
    getNetVariance(cashSession, correction);
  if (deltaIdr === 0) return [];
  const { reason } = laterCorrections.at(-1);
  return [
    planCorrectionWrite(records, { varianceDeltaIdr: deltaIdr }),
    planAuditEvent(describeVarianceCorrection(records, { sourceId, deltaIdr, reason, at })),
  ];
}
