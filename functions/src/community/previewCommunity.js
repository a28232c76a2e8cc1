import { assertCommunityOpen } from "../../../domain/community/community.js";
import { joinCodeSchema } from "../../../domain/community/schemas.js";
import { readBusinessAccount } from "./support/accounts.js";
import { runCommunityTransaction } from "./support/CommunityTransaction.js";
import { requireJoinCode, requireLinkableAccount } from "./support/joinCodes.js";
import { defineOwnerOperation } from "./support/operations.js";

/** Returns what the holder of a join code sees before joining. */
export const previewCommunity = defineOwnerOperation(
  joinCodeSchema,
  async ({ code }, { userId, staff }) => {
    const joinCode = await requireJoinCode(userId, code);

    return runCommunityTransaction(joinCode.communityId, async (transaction) => {
      const { community, overview } = transaction;
      assertCommunityOpen(community);
      const { name, city, duesPlan } = community;
      const preview = { name, city, duesPlan, memberCount: overview.activeMemberCount };
      if (joinCode.memberId) {
        const account = await requireLinkableAccount(transaction, joinCode, staff.businessId);
        return { ...preview, memberName: account.name, requiresApproval: true };
      }
      const ownAccount = await readBusinessAccount(transaction, staff.businessId);
      const requiresApproval = community.requiresApproval || Boolean(ownAccount?.wasRemoved);
      return { ...preview, memberName: null, requiresApproval };
    });
  },
);
