import { getDepartureStatus, wasAdmitted } from "../../../domain/community/memberAccount.js";
import { assertNotManager } from "../../../domain/community/roles.js";
import { communityRequestSchema } from "../../../domain/community/schemas.js";
import { readBusinessAccount, saveMember, unlinkAccount } from "./support/accounts.js";
import { runCommunityTransaction } from "./support/CommunityTransaction.js";
import { defineOwnerOperation } from "./support/operations.js";

/** Ends a membership and keeps its history, or withdraws an application. */
export const leaveCommunity = defineOwnerOperation(
  communityRequestSchema,
  ({ communityId }, { staff }) =>
    runCommunityTransaction(communityId, async (transaction) => {
      assertNotManager(transaction.community, staff.businessId);
      const account = await readBusinessAccount(transaction, staff.businessId);
      if (!account) return;
      if (!wasAdmitted(account)) {
        await unlinkAccount(transaction, account);
        return;
      }
      const status = getDepartureStatus(account);
      saveMember(transaction, account, { ...account, status, linkCandidates: [] });
    }),
);
