import { canManagerActivate } from "../../../domain/community/memberAccount.js";
import { memberRequestSchema } from "../../../domain/community/schemas.js";
import { DomainError } from "../../../domain/DomainError.js";
import { admitAccount, saveMember } from "./support/accounts.js";
import { defineManagerOperation } from "./support/operations.js";

/** Approves an application, or reinstates a removed member. */
export const admitCommunityMember = defineManagerOperation(
  memberRequestSchema,
  async (transaction, { memberId }) => {
    const account = await transaction.requireRecord("memberAccounts", memberId);
    if (account.status === "active") return;
    if (!canManagerActivate(account)) {
      throw new DomainError("community/member-left", `member ${memberId} has status "left"`);
    }
    saveMember(transaction, account, admitAccount(transaction, account));
  },
);
