import { assertNotManager } from "../../../domain/community/community.js";
import { memberRequestSchema } from "../../../domain/community/schemas.js";
import { saveMember } from "./support/accounts.js";
import { defineManagerOperation } from "./support/operations.js";

/** Removes a member, or rejects an application. Either needs approval to join again. */
export const removeCommunityMember = defineManagerOperation(
  memberRequestSchema,
  async (transaction, { memberId }) => {
    const account = await transaction.requireRecord("memberAccounts", memberId);
    assertNotManager(transaction.community, account.businessId);
    saveMember(transaction, account, { ...account, status: "removed", wasRemoved: true });
  },
);
