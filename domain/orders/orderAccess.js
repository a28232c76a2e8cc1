import { DomainError } from "../DomainError.js";
import { assertBranchAccess, canActInBranch } from "../roles.js";

/** Only the branch that holds an order changes it, and no one does while it is in transit. */
export function canChangeOrder(staff, order) {
  return canActInBranch(staff, order.branchId) && order.transferId === null;
}

/** Returns the branch in which `staff` refunds `order`: its origin, or else the one that holds it. */
export function getRefundBranchId(staff, order, cashSession) {
  const ownBranchId = staff.role === "owner" ? cashSession?.branchId : staff.branchId;
  return ownBranchId === order.originBranchId ? ownBranchId : order.branchId;
}

export function assertNotInTransit({ code, transferId }) {
  if (transferId === null) return;
  throw new DomainError("order/in-transit", `order ${code} is in transfer ${transferId}`);
}

export function assertOrderChangeable(staff, roles, order) {
  if (!order) throw new DomainError("order/not-found", "order is null");
  assertNotInTransit(order);
  assertBranchAccess(staff, roles, order.branchId);
}
