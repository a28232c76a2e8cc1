import { listAdminBusinessIds } from "../../../../domain/community/roles.js";

/** Saves `managerBusinessId` or `officerBusinessIds`, with the overview's copy of both. */
export function updateRoles(transaction, changes) {
  transaction.updateCommunity(changes);
  transaction.updateOverview({ adminBusinessIds: listAdminBusinessIds(transaction.community) });
}

/** Does nothing when `businessId` is not an officer. */
export function revokeOfficerRole(transaction, businessId) {
  const { officerBusinessIds } = transaction.community;
  if (!officerBusinessIds.includes(businessId)) return;
  updateRoles(transaction, {
    officerBusinessIds: officerBusinessIds.filter((id) => id !== businessId),
  });
}
