export function describePaymentEvents(payment) {
  const { id, kind, branchId, reason, orderId, orderCode, customerName } = payment;
  if (kind === "payment") return [];
  return [
    {
      kind,
      group: "reversal",
      sourceId: id,
      stamp: { ...payment, at: payment.createdAt },
      branchId,
      amountIdr: -payment.amountIdr,
      reason,
      subject: `${orderCode} · ${customerName}`,
      orderId,
    },
  ];
}
