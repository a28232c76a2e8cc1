import { canAdminActivate } from "../../../domain/community/memberAccount.js";
import { memberRequestSchema } from "../../../domain/community/schemas.js";
import { DomainError } from "../../../domain/DomainError.js";
import { addStaffEvent, admitAccount, saveMember } from "./support/accounts.js";
import { defineAdminOperation } from "./support/operations.js";

/** Approves an application, or reinstates a removed member. */
export const admitCommunityMember = defineAdminOperation(
  memberRequestSchema,
  async (transaction, { memberId }, staff) => {
    const account = await transaction.requireRecord("memberAccounts", memberId);
    if (account.status === "active") return;
    if (!canAdminActivate(account)) {
      throw new DomainError("community/member-left", `member ${memberId} has status "left"`);
    }
    const admittedAccount = admitAccount(transaction, account);
    saveMember(
      transaction,
      account,
      addStaffEvent(transaction, admittedAccount, { kind: "admitted", staff }),
    );
  },
);
