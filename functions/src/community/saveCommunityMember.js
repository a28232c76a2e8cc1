import { memberRequestSchema, memberSchema } from "../../../domain/community/schemas.js";
import { DomainError } from "../../../domain/DomainError.js";
import { assertExpectedRecord, expectedRecordShape } from "../../../domain/expectedRecord.js";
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
  memberRequestSchema.extend({ ...memberSchema.shape, ...expectedRecordShape }),
  async (transaction, { memberId, expectedRecord, ...profile }, staff) => {
    const savedAccount = await transaction.readRecord("memberAccounts", memberId);
    if (expectedRecord && !savedAccount) {
      throw new DomainError("community/not-found", `member ${memberId} no longer exists`);
    }
    if (savedAccount) {
      assertExpectedRecord(savedAccount, expectedRecord, profile);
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
