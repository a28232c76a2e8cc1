function removeRefundFlag({ hasRefund, ...order }) {
  return order;
}

function addCorrectionKinds(order) {
  const entries = Object.entries(order.corrections).map(([id, correction]) => [
    id,
    { kind: "correction", ...correction },
  ]);
  return { ...order, corrections: Object.fromEntries(entries) };
}

/** A format 1 reversal counted against whoever recorded it, and a refund named no payment. */
function addReversalFields(payment) {
  const { kind, staffId, staffName } = payment;
  if (kind === "payment") return payment;
  const kindFields = kind === "void" ? { correctedSessionId: null } : { refundedPaymentId: null };
  return { recordedBy: { staffId, staffName }, ...kindFields, ...payment };
}

export const transforms = {
  "businesses/*/orders": [removeRefundFlag, addCorrectionKinds],
  "businesses/*/payments": [addReversalFields],
};
