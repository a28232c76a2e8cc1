import { assertOrderChangeable } from "../orders/orderAccess.js";
import { assertNotCancelled } from "../orders/orderStatus.js";
import { planOrderRevision } from "../orders/planOrderRevision.js";
import { CASHIER_ROLES } from "../roles.js";
import { assertExpectedBalance, calculateTenderPayments } from "./payment.js";

export function assertOrderPayable(staff, order) {
  assertOrderChangeable(staff, CASHIER_ROLES, order);
  assertNotCancelled(order);
}

/** Plans one tender as the payment `saveId`. `records` is `{ business, staff, order, cashSession }`. */
export function planPayment(records, input, at) {
  const { staff, order } = records;
  const { saveId, orderId, method, tenderedIdr, expectedBalanceIdr } = input;
  assertOrderPayable(staff, order);
  assertExpectedBalance(order.balanceIdr, expectedBalanceIdr);

  const [payment] = calculateTenderPayments(order.balanceIdr, [{ method, tenderedIdr }]);
  return planOrderRevision(records, { orderId, payments: [{ ...payment, id: saveId }], at });
}
