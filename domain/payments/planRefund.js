import { assertOpenCashSession } from "../cash/cashSession.js";
import { DomainError } from "../DomainError.js";
import { assertNotInTransit, getRefundBranchId } from "../orders/orderAccess.js";
import { planOrderRevision } from "../orders/planOrderRevision.js";
import { assertBranchAccess, CASHIER_ROLES } from "../roles.js";
import { allocatePayment, getPaymentId } from "./payment.js";
import { createAttributionFields, listRefundablePayments } from "./paymentReversal.js";

function assertExpectedRefundDue({ code, refundDueIdr }, expectedRefundDueIdr) {
  if (refundDueIdr === 0) {
    throw new DomainError("payment/no-refund-due", `refundDueIdr of order ${code} is 0`);
  }
  if (refundDueIdr !== expectedRefundDueIdr) {
    throw new DomainError(
      "payment/refund-changed",
      `order ${code} has refundDueIdr ${refundDueIdr}, not ${expectedRefundDueIdr}`,
      { refundDueIdr },
    );
  }
}

/** Returns `{ payment, amountIdr }` for each payment that `refundDueIdr` reverses, newest first. */
function allocateRefund(refundDueIdr, orderPayments) {
  const payments = listRefundablePayments(orderPayments).sort(
    (first, second) => second.orderRevision - first.orderRevision,
  );
  const unrefundedAmountsIdr = payments.map(({ unrefundedIdr }) => unrefundedIdr);
  return allocatePayment(refundDueIdr, unrefundedAmountsIdr)
    .allocationsIdr.map((amountIdr, index) => ({ payment: payments[index], amountIdr }))
    .filter(({ amountIdr }) => amountIdr > 0);
}

/**
 * Pays out the whole refund due from `staff`'s own session, with one refund for each payment that
 * it reverses. `records` is `{ business, staff, order, payments, cashSession }`.
 */
export function planRefund(records, input, at) {
  const { staff, order, payments, cashSession } = records;
  const { saveId, orderId, method, expectedRefundDueIdr, reason } = input;
  const branchId = getRefundBranchId(staff, order, cashSession);
  assertNotInTransit(order);
  assertBranchAccess(staff, CASHIER_ROLES, branchId);
  assertExpectedRefundDue(order, expectedRefundDueIdr);
  assertOpenCashSession(cashSession, staff, branchId);

  const refunds = allocateRefund(order.refundDueIdr, payments).map(
    ({ payment, amountIdr }, index) => ({
      ...createAttributionFields(staff, payment),
      id: getPaymentId(saveId, index),
      kind: "refund",
      method,
      amountIdr: -amountIdr,
      refundedPaymentId: payment.id,
      reason,
    }),
  );
  return planOrderRevision(records, { orderId, payments: refunds, at });
}
