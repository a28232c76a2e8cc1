import { DomainError } from "../DomainError.js";
import { assertVoidable } from "../orders/order.js";
import { assertOrderChangeable } from "../orders/orderAccess.js";
import { planOrderRevision } from "../orders/planOrderRevision.js";
import { CASHIER_ROLES } from "../roles.js";
import { getVoidId } from "./payment.js";

/**
 * Reverses `payment`, which must be `staff`'s own, in its still open `cashSession`. `records` is
 * `{ business, staff, order, cashSession, payment, existingVoid }`.
 */
export function planVoid(records, { reason }, at) {
  const { staff, order, cashSession, payment, existingVoid } = records;
  assertOrderChangeable(staff, CASHIER_ROLES, order);
  if (existingVoid) {
    throw new DomainError("payment/already-voided", `payment ${payment.id} has a void`);
  }
  assertVoidable(order);
  if (payment.kind !== "payment" || payment.staffId !== staff.id || cashSession.status !== "open") {
    throw new DomainError(
      "payment/not-voidable",
      `payment ${payment.id} is not in the open session of staff ${staff.id}`,
    );
  }

  const reversal = {
    id: getVoidId(payment.id),
    kind: "void",
    method: payment.method,
    amountIdr: -payment.amountIdr,
    voidedPaymentId: payment.id,
    reason,
  };
  return planOrderRevision(records, { orderId: order.id, payments: [reversal], at });
}
