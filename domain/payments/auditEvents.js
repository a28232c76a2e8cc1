export function describePaymentEvents(payment) {
  const { id, kind, branchId, reason, orderId, orderCode, customerName } = payment;
  if (kind === "payment") return [];
  return [
    {
      kind: payment.amountIdr > 0 ? "refundVoid" : kind,
      group: "reversal",
      sourceId: id,
      stamp: { ...payment.recordedBy, at: payment.createdAt },
      branchId,
      amountIdr: Math.abs(payment.amountIdr),
      reason,
      subject: `${orderCode} · ${customerName}`,
      orderId,
    },
  ];
}
