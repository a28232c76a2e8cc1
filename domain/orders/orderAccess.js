import { DomainError } from "../DomainError.js";
import { assertBranchAccess, canActInBranch, CASHIER_ROLES } from "../roles.js";

/** Only the branch that holds an order changes it, and no one does while it is in transit. */
export function canChangeOrder(staff, order) {
  return canActInBranch(staff, order.branchId) && order.transferId === null;
}

/** Returns the branch in which `staff` refunds `order`: its origin, or else the one that holds it. */
export function getRefundBranchId(staff, order, cashSession) {
  const ownBranchId = staff.role === "owner" ? cashSession?.branchId : staff.branchId;
  return ownBranchId === order.originBranchId ? ownBranchId : order.branchId;
}

/** Both its origin and the branch that holds it take a customer's requests and complaints about `order`. */
export function servesOrder(staff, order) {
  return canActInBranch(staff, order.originBranchId) || canActInBranch(staff, order.branchId);
}

export function assertServesOrder(staff, order) {
  const branchId = canActInBranch(staff, order.branchId) ? order.branchId : order.originBranchId;
  assertBranchAccess(staff, CASHIER_ROLES, branchId);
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
