// What the UI offers. The transactions and the rules enforce the same conditions.
import { DEPOSIT_METHOD } from "../payments/payment.js";
import { canVoidPayment, listUnvoidedPayments } from "../payments/paymentReversal.js";
import { getDepositPaid } from "../prepaid/orderChanges.js";
import { CASHIER_ROLES } from "../roles.js";
import { canChangeOrder, getRefundBranchId } from "./orderAccess.js";
import { getEditableStatuses } from "./orderEdit.js";
import { IN_PROGRESS_STATUSES, OPEN_STATUSES } from "./orderStatus.js";

export function canAdvanceOrder(staff, order) {
  return canChangeOrder(staff, order) && OPEN_STATUSES.includes(order.status) && !order.isUnweighed;
}

function canHandleOrderMoney(staff, order) {
  return canChangeOrder(staff, order) && CASHIER_ROLES.includes(staff.role);
}

/** Returns "payment" or "refund" when `staff` can settle `order` that way, or else null. */
export function getMoneyAction(staff, order) {
  if (order.refundDueIdr > 0) {
    const branchId = getRefundBranchId(staff, order);
    return canHandleOrderMoney(staff, { ...order, branchId }) ? "refund" : null;
  }
  return order.balanceIdr > 0 && canHandleOrderMoney(staff, order) ? "payment" : null;
}

export function canWeighOrder(staff, order) {
  return canHandleOrderMoney(staff, order) && order.isUnweighed && order.status === "received";
}

export function canEditOrder(staff, order) {
  return (
    canHandleOrderMoney(staff, order) &&
    !order.isUnweighed &&
    !order.isOpeningDebt &&
    getEditableStatuses(staff).includes(order.status)
  );
}

/** Whether `staff` can move `order` to another customer, or change what is written off. */
export function canOverrideOrder(staff, order) {
  return canChangeOrder(staff, order) && staff.role === "owner";
}

export function canCancelOrder(staff, order) {
  return canOverrideOrder(staff, order) && IN_PROGRESS_STATUSES.includes(order.status);
}

/** `ownSession` is `staff`'s open cash session, if any. */
export function listVoidablePayments({ staff, order, payments, ownSession }) {
  if (order.transferId !== null) return [];
  // An edit, a cancellation or a change of customer can have returned all that the deposit paid.
  const holdsDeposit = getDepositPaid(order).depositPaidIdr > 0;
  return listUnvoidedPayments(payments)
    .filter(({ method }) => method !== DEPOSIT_METHOD || holdsDeposit)
    .filter((payment) =>
      canVoidPayment(staff, payment, payment.sessionId === ownSession?.id ? ownSession : null),
    );
}
