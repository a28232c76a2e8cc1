// A community's admins are its manager and its officers. Only the manager changes the bank account,
// the officers or the manager. A `businessId` is null for a member who does not use the app.
import { DomainError } from "../DomainError.js";

export const MAX_OFFICER_COUNT = 5;

export function isManagedBy(community, businessId) {
  return businessId !== null && community.managerBusinessId === businessId;
}

/** Returns "manager", "officer" or null. */
export function getAdminRole(community, businessId) {
  if (isManagedBy(community, businessId)) return "manager";
  return community.officerBusinessIds.includes(businessId) ? "officer" : null;
}

export function listAdminBusinessIds({ managerBusinessId, officerBusinessIds }) {
  return managerBusinessId ? [managerBusinessId, ...officerBusinessIds] : [];
}

export function canBecomeAdmin({ status, businessId }) {
  return status === "active" && businessId !== null;
}

export function assertCanBecomeAdmin(account) {
  if (!canBecomeAdmin(account)) {
    throw new DomainError(
      "community/invalid-admin",
      `member ${account.id} has status "${account.status}" and businessId ${account.businessId}`,
    );
  }
}

export function assertAdmin(community, businessId) {
  if (!getAdminRole(community, businessId)) {
    throw new DomainError(
      "access/not-admin",
      `businessId ${businessId} is not an admin of community ${community.id}`,
    );
  }
}

export function assertManager(community, businessId) {
  if (!isManagedBy(community, businessId)) {
    throw new DomainError(
      "access/not-manager",
      `businessId ${businessId} does not manage community ${community.id}`,
    );
  }
}

export function assertNotManager(community, businessId) {
  if (isManagedBy(community, businessId)) {
    throw new DomainError(
      "community/handover-required",
      `businessId ${businessId} still manages community ${community.id}`,
      { name: community.name },
    );
  }
}

/** Removing or unlinking an officer ends their role, so it is reserved for the manager. */
export function assertCanRevokeAccess(community, account, adminBusinessId) {
  assertNotManager(community, account.businessId);
  if (getAdminRole(community, account.businessId)) assertManager(community, adminBusinessId);
}
