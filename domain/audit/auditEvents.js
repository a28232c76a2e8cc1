import { getBusinessDate } from "../businessDate.js";

const EMPTY_DETAILS = {
  reason: "",
  orderId: null,
  orderCode: null,
  customerName: null,
  sessionId: null,
  expenseId: null,
  category: null,
};

/** The id derives from `sourceId`, so a repeated write stores one event. */
function createAuditEvent({ sourceId, stamp: { staffId, staffName, at }, ...fields }, lookups) {
  const businessDate = getBusinessDate(at, lookups.getTimeZone(fields.branchId));
  const id = `${sourceId}-${fields.kind}`;
  return { ...EMPTY_DETAILS, ...fields, id, staffId, staffName, at, businessDate };
}

function findDiscount(previousOrder, { discountIdr, timeline, note }) {
  if (previousOrder || discountIdr === 0) return null;
  return { kind: "discount", stamp: timeline.received, amountIdr: discountIdr, reason: note };
}

function findCorrection(previousOrder, { id, corrections, lastCorrectionId }) {
  if (lastCorrectionId === (previousOrder?.lastCorrectionId ?? null)) return null;
  const correction = corrections[lastCorrectionId];
  return {
    kind: "correction",
    sourceId: `${id}-${Object.keys(corrections).length}`,
    stamp: correction,
    amountIdr: correction.totalIdr - correction.previousTotalIdr,
    reason: correction.reason,
  };
}

function hasEnteredStatus(previousOrder, order, status) {
  return order.status === status && previousOrder?.status !== status;
}

function findCancellation(previousOrder, order) {
  if (!hasEnteredStatus(previousOrder, order, "cancelled")) return null;
  return {
    kind: "cancellation",
    stamp: order.timeline.cancelled,
    amountIdr: order.totalIdr,
    reason: order.cancelReason,
  };
}

function findUnpaidHandover(previousOrder, order) {
  if (!hasEnteredStatus(previousOrder, order, "delivered") || order.balanceIdr === 0) return null;
  return { kind: "unpaidHandover", stamp: order.timeline.delivered, amountIdr: order.balanceIdr };
}

function describeOrderChange(previousOrder, order, lookups) {
  return [findDiscount, findCorrection, findCancellation, findUnpaidHandover]
    .map((findEvent) => findEvent(previousOrder, order))
    .filter(Boolean)
    .map((fields) => ({
      sourceId: order.id,
      branchId: lookups.getHoldingBranchId(order, fields.stamp.at),
      orderId: order.id,
      orderCode: order.code,
      customerName: order.customerName,
      ...fields,
    }));
}

function describeReversal(payment) {
  const { id, kind, branchId, reason, orderId, orderCode, customerName } = payment;
  return {
    kind,
    sourceId: id,
    stamp: { ...payment, at: payment.createdAt },
    branchId,
    amountIdr: -payment.amountIdr,
    reason,
    orderId,
    orderCode,
    customerName,
  };
}

function describeExpenseVoid({ id, voided, voidReason, branchId, amountIdr, category }) {
  return {
    kind: "expenseVoid",
    sourceId: id,
    stamp: voided,
    branchId,
    amountIdr,
    reason: voidReason,
    expenseId: id,
    category,
  };
}

function describeVariance(cashSession) {
  const { id, branchId, closedById, closedByName, closedAt } = cashSession;
  return {
    kind: "variance",
    sourceId: id,
    stamp: { staffId: closedById, staffName: closedByName, at: closedAt },
    branchId,
    amountIdr: cashSession.varianceIdr,
    reason: cashSession.closingNote,
    sessionId: id,
  };
}

/** Returns the audit events that arise when `previousRecords` become `records`. */
export function listAuditEvents(previousRecords, records, lookups) {
  const { orders = [], payments = [], expenses = [], cashSessions = [] } = records;
  const previousOrders = new Map(previousRecords.orders?.map((order) => [order.id, order]));
  return [
    ...orders.flatMap((order) => describeOrderChange(previousOrders.get(order.id), order, lookups)),
    ...payments.filter(({ kind }) => kind !== "payment").map(describeReversal),
    ...expenses.filter(({ voided }) => voided).map(describeExpenseVoid),
    ...cashSessions.filter(({ varianceIdr }) => varianceIdr).map(describeVariance),
  ].map((fields) => createAuditEvent(fields, lookups));
}
