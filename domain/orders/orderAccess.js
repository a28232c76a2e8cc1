import { DomainError } from "../DomainError.js";
import { assertBranchAccess, canActInBranch } from "../roles.js";

/** Only the branch that holds an order changes it, and no one does while it is in transit. */
export function canChangeOrder(staff, order) {
  return canActInBranch(staff, order.branchId) && order.transferId === null;
}

export function assertOrderChangeable(staff, roles, order) {
  if (!order) throw new DomainError("order/not-found", "order is null");
  if (order.transferId !== null) {
    throw new DomainError(
      "order/in-transit",
      `order ${order.code} is in transfer ${order.transferId}`,
    );
  }
  assertBranchAccess(staff, roles, order.branchId);
}
