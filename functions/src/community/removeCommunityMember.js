import { wasAdmitted } from "../../../domain/community/memberAccount.js";
import { assertCanRevokeAccess } from "../../../domain/community/roles.js";
import { memberRequestSchema } from "../../../domain/community/schemas.js";
import { addStaffEvent, saveMember } from "./support/accounts.js";
import { deleteJoinCode } from "./support/joinCodes.js";
import { defineAdminOperation } from "./support/operations.js";

/** A former member whose application to return is rejected keeps the status with which they left. */
function getRemovalFields(account) {
  const hadLeft = account.status === "pending" && wasAdmitted(account) && !account.wasRemoved;
  return hadLeft ? { status: "left" } : { status: "removed", wasRemoved: true };
}

/** Removes a member, or rejects an application. A removed member needs approval to join again. */
export const removeCommunityMember = defineAdminOperation(
  memberRequestSchema,
  async (transaction, { memberId }, staff) => {
    const account = await transaction.requireRecord("memberAccounts", memberId);
    if (["left", "removed"].includes(account.status)) return;
    assertCanRevokeAccess(transaction.community, account, staff.businessId);

    if (account.joinCode) deleteJoinCode(transaction, account.joinCode);
    const removedAccount = {
      ...account,
      ...getRemovalFields(account),
      joinCode: null,
      linkCandidates: [],
    };
    const kind = account.status === "pending" ? "rejected" : "removed";
    saveMember(transaction, account, addStaffEvent(transaction, removedAccount, { kind, staff }));
  },
);
