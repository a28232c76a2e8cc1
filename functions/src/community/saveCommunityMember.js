import { createMemberAccount } from "../../../domain/community/memberAccount.js";
import { memberRequestSchema, memberSchema } from "../../../domain/community/schemas.js";
import { addStaffEvent, admitAccount, saveMember } from "./support/accounts.js";
import { createJoinCode } from "./support/joinCodes.js";
import { defineAdminOperation } from "./support/operations.js";

async function renameRecords(transaction, memberId, memberName) {
  const [bills, responses] = await Promise.all([
    transaction.findRecords("bills", "memberId", memberId),
    transaction.findRecords("meetingResponses", "memberId", memberId),
  ]);
  transaction.updateRecords("bills", bills, { memberName });
  transaction.updateRecords("meetingResponses", responses, { memberName });
}

/** Updates the member `memberId`, or adds them as a member who does not use the app. */
export const saveCommunityMember = defineAdminOperation(
  memberRequestSchema.extend(memberSchema.shape),
  async (transaction, { memberId, ...profile }, staff) => {
    const savedAccount = await transaction.readRecord("memberAccounts", memberId);
    if (savedAccount) {
      if (profile.name !== savedAccount.name)
        await renameRecords(transaction, memberId, profile.name);
      saveMember(transaction, savedAccount, { ...savedAccount, ...profile });
      return;
    }
    const { community, now } = transaction;
    const account = createMemberAccount(
      { id: memberId, communityId: community.id, businessId: null, joinedAt: now },
      profile,
    );
    const joinCode = createJoinCode(transaction, memberId);
    const admittedAccount = admitAccount(transaction, { ...account, joinCode });
    saveMember(
      transaction,
      null,
      addStaffEvent(transaction, admittedAccount, { kind: "added", staff }),
    );
  },
);
