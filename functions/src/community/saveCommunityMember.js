import { createMemberAccount, setMemberProfile } from "../../../domain/community/memberAccount.js";
import { memberRequestSchema, memberSchema } from "../../../domain/community/schemas.js";
import { admitAccount, readMemberBills, saveMember, updateBills } from "./support/accounts.js";
import { createJoinCode } from "./support/joinCodes.js";
import { defineManagerOperation } from "./support/operations.js";

/** Updates the member `memberId`, or adds them as a member who does not use the app. */
export const saveCommunityMember = defineManagerOperation(
  memberRequestSchema.extend(memberSchema.shape),
  async (transaction, { memberId, ...profile }) => {
    const savedAccount = await transaction.readRecord("memberAccounts", memberId);
    if (savedAccount) {
      if (profile.name !== savedAccount.name) {
        const bills = await readMemberBills(transaction, memberId);
        updateBills(transaction, bills, { memberName: profile.name });
      }
      saveMember(transaction, savedAccount, setMemberProfile(savedAccount, profile));
      return;
    }
    const { community, now } = transaction;
    const account = createMemberAccount(
      { id: memberId, communityId: community.id, businessId: null, joinedAt: now },
      profile,
    );
    const joinCode = createJoinCode(transaction, memberId);
    saveMember(transaction, null, admitAccount(transaction, { ...account, joinCode }));
  },
);
