import { DomainError } from "../DomainError.js";
import { assertOrderChangeable, canChangeOrder } from "../orders/orderAccess.js";
import { assertOrderStatus, OPEN_STATUSES } from "../orders/orderStatus.js";
import { OPERATOR_ROLES } from "../roles.js";

export const MAX_PENDING_TRANSFER_COUNT = 100;

/** Returns `orders` with `order` first, or throws when it cannot be sent together with them. */
export function addOrderToBatch(staff, orders, order) {
  assertOrderChangeable(staff, OPERATOR_ROLES, order);
  assertOrderStatus(order, OPEN_STATUSES, "transfer/order-delivered");
  const otherOrders = orders.filter(({ id }) => id !== order.id);
  if (otherOrders.some(({ branchId }) => branchId !== order.branchId)) {
    throw new DomainError(
      "transfer/mixed-branches",
      `branchId ${order.branchId} of order ${order.code} differs from the batch's`,
    );
  }
  return [order, ...otherOrders];
}

/** Returns the origin branch that all `orders` share and are away from, or null. */
export function getReturnBranchId(orders) {
  const [{ originBranchId }] = orders;
  const isShared = orders.every(
    (order) => order.originBranchId === originBranchId && order.branchId !== originBranchId,
  );
  return isShared ? originBranchId : null;
}

export function canSendBack(staff, order) {
  return (
    order.branchId !== order.originBranchId &&
    OPEN_STATUSES.includes(order.status) &&
    canChangeOrder(staff, order)
  );
}
