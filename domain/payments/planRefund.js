import { DomainError } from "../DomainError.js";
import { assertOrderChangeable } from "../orders/orderAccess.js";
import { planOrderRevision } from "../orders/planOrderRevision.js";
import { CASHIER_ROLES } from "../roles.js";
import { getPaymentId } from "./payment.js";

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

/** Pays out the whole refund due. `records` is `{ business, staff, order, cashSession }`. */
export function planRefund(records, input, at) {
  const { staff, order } = records;
  const { saveId, orderId, method, expectedRefundDueIdr, reason } = input;
  assertOrderChangeable(staff, CASHIER_ROLES, order);
  assertExpectedRefundDue(order, expectedRefundDueIdr);

  const refund = {
    id: getPaymentId(saveId, 0),
    kind: "refund",
    method,
    amountIdr: -order.refundDueIdr,
    reason,
  };
  const change = { orderId, fields: { hasRefund: true }, payments: [refund], at };
  return planOrderRevision(records, change);
}
