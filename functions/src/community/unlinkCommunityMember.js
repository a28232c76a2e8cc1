import { assertAdmitted, getDepartureStatus } from "../../../domain/community/memberAccount.js";
import { assertCanRevokeAccess } from "../../../domain/community/roles.js";
import { memberRequestSchema } from "../../../domain/community/schemas.js";
import { addStaffEvent, unlinkAccount } from "./support/accounts.js";
import { defineAdminOperation } from "./support/operations.js";

/** Ends a business's access. The member continues without the app, and keeps their history. */
export const unlinkCommunityMember = defineAdminOperation(
  memberRequestSchema,
  async (transaction, { memberId }, staff) => {
    const account = await transaction.requireRecord("memberAccounts", memberId);
    if (account.businessId === null) return;
    assertAdmitted(account);
    assertCanRevokeAccess(transaction.community, account, staff.businessId);

    const status = account.status === "pending" ? getDepartureStatus(account) : account.status;
    const event = { kind: "unlinked", subjectName: account.businessName, staff };
    await unlinkAccount(
      transaction,
      account,
      addStaffEvent(transaction, { ...account, status }, event),
    );
  },
);
