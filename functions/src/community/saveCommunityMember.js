import { memberRequestSchema, memberSchema } from "../../../domain/community/schemas.js";
import { prepareMemberWithoutApp, saveMember } from "./support/accounts.js";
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
    saveMember(
      transaction,
      null,
      prepareMemberWithoutApp(transaction, { memberId, profile, staff }),
    );
  },
);
