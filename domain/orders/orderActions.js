// What the UI offers. The transactions and the rules enforce the same conditions.
import { CASHIER_ROLES } from "../roles.js";
import { canChangeOrder } from "./orderAccess.js";
import { IN_PROGRESS_STATUSES, OPEN_STATUSES } from "./orderStatus.js";

export function canAdvanceOrder(staff, order) {
  return canChangeOrder(staff, order) && OPEN_STATUSES.includes(order.status);
}

function canHandleOrderMoney(staff, order) {
  return canChangeOrder(staff, order) && CASHIER_ROLES.includes(staff.role);
}

/** Returns "payment" or "refund" when `staff` can settle `order` that way, or else null. */
export function getMoneyAction(staff, order) {
  if (!canHandleOrderMoney(staff, order)) return null;
  if (order.refundDueIdr > 0) return "refund";
  return order.balanceIdr > 0 ? "payment" : null;
}

export function canCorrectOrder(staff, order) {
  return canHandleOrderMoney(staff, order) && order.status === "received";
}

export function canCancelOrder(staff, order) {
  return (
    canChangeOrder(staff, order) &&
    staff.role === "owner" &&
    IN_PROGRESS_STATUSES.includes(order.status)
  );
}

/** `openSessionId` is the id of `staff`'s open cash session, if any. */
export function listVoidablePayments({ staff, order, payments, openSessionId }) {
  if (!canHandleOrderMoney(staff, order) || order.status === "cancelled" || order.hasRefund) {
    return [];
  }
  const voidedIds = payments.map((payment) => payment.voidedPaymentId);
  return payments.filter(
    ({ id, kind, sessionId }) =>
      kind === "payment" && sessionId === openSessionId && !voidedIds.includes(id),
  );
}
