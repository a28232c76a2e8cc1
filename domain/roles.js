import { DomainError } from "./DomainError.js";

export const ALL_ROLES = ["owner", "cashier", "operator", "driver"];
export const OWNER_ROLES = ["owner"];
/** Roles that handle customers and money. */
export const CASHIER_ROLES = ["owner", "cashier"];
/** Roles that handle orders, machines and stock. */
export const OPERATOR_ROLES = ["owner", "cashier", "operator"];
export const DRIVER_ROLES = ["driver"];

/** An owner acts in every branch; other staff act only in their own. */
export function canActInBranch(staff, branchId) {
  return staff.role === "owner" || staff.branchId === branchId;
}

export function assertRole(staff, roles) {
  if (!roles.includes(staff.role)) {
    throw new DomainError("access/role", `role "${staff.role}" is not one of ${roles}`);
  }
}

export function assertBranchAccess(staff, roles, branchId) {
  assertRole(staff, roles);
  if (!canActInBranch(staff, branchId)) {
    throw new DomainError(
      "access/branch",
      `staff ${staff.id} is not assigned to branch ${branchId}`,
    );
  }
}
