import { sumBy } from "../collections.js";

function getPaymentType({ kind, amountIdr }) {
  if (kind === "payment") return "payment";
  return amountIdr < 0 ? "paymentVoid" : "refundVoid";
}

/**
 * Returns what was voided or recorded again after a session closed, oldest first, as entries
 * `{ type, at, expectedCashIdr, record }`. `expectedCashIdr` is the change to the cash that the
 * session should have held.
 */
export function listLaterCorrections({ payments, expenses, cashDrops }) {
  return [
    ...payments.map((record) => ({
      type: getPaymentType(record),
      at: record.createdAt,
      expectedCashIdr: record.method === "cash" ? record.amountIdr : 0,
      record,
    })),
    ...expenses.map((record) => ({
      type: "expenseVoid",
      at: record.voided.at,
      expectedCashIdr: record.amountIdr,
      record,
    })),
    ...cashDrops.map((record) => ({
      type: "dropVoid",
      at: record.resolution.at,
      expectedCashIdr: record.amountIdr,
      record,
    })),
  ].sort((first, second) => first.at - second.at);
}

export function calculateNetVariance({ varianceIdr }, laterCorrections) {
  return varianceIdr - sumBy(laterCorrections, ({ expectedCashIdr }) => expectedCashIdr);
}
