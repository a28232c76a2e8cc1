const CORRECTION_GROUPS = {
  correction: "edit",
  customerChange: "other",
  writeOff: "reversal",
  writeOffReversal: "other",
};

function findDiscount(previousOrder, { discountIdr, weighing, timeline, note }) {
  const isFirstPricing = !previousOrder || previousOrder.isUnweighed;
  if (!isFirstPricing || discountIdr === 0) return null;
  return {
    kind: "discount",
    group: "discount",
    stamp: weighing ?? timeline.received,
    amountIdr: discountIdr,
    reason: note,
  };
}

function findCorrection(previousOrder, { id, corrections, lastCorrectionId }) {
  if (lastCorrectionId === (previousOrder?.lastCorrectionId ?? null)) return null;
  const correction = corrections[lastCorrectionId];
  const { kind, amountIdr, totalIdr, previousTotalIdr } = correction;
  return {
    kind,
    group: CORRECTION_GROUPS[kind],
    sourceId: `${id}-${Object.keys(corrections).length}`,
    stamp: correction,
    amountIdr: kind === "correction" ? totalIdr - previousTotalIdr : amountIdr,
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
    group: "reversal",
    stamp: order.timeline.cancelled,
    amountIdr: order.totalIdr,
    reason: order.cancelReason,
  };
}

function findUnpaidHandover(previousOrder, order) {
  if (order.isOpeningDebt) return null;
  if (!hasEnteredStatus(previousOrder, order, "delivered") || order.balanceIdr === 0) return null;
  return {
    kind: "unpaidHandover",
    group: "other",
    stamp: order.timeline.delivered,
    amountIdr: order.balanceIdr,
  };
}

export function describeOrderEvents(order, previousOrder, lookups) {
  return [findDiscount, findCorrection, findCancellation, findUnpaidHandover]
    .map((findEvent) => findEvent(previousOrder, order))
    .filter(Boolean)
    .map((fields) => ({
      sourceId: order.id,
      branchId: lookups.getHoldingBranchId(order, fields.stamp.at),
      orderId: order.id,
      subject: `${order.code} · ${order.customerName}`,
      ...fields,
    }));
}
