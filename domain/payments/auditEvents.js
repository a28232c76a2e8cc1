import { isDepositReturn } from "./paymentReversal.js";

export function describePaymentEvents(payment) {
  const { id, kind, branchId, reason, orderId, orderCode, customerName } = payment;
  // A ledger entry has its own event, and so has the edit or cancellation that returns a deposit.
  if (kind === "payment" || orderId === null || isDepositReturn(payment)) return [];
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
