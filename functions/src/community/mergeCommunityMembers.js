import { createMeetingResponse } from "../../../domain/community/announcement.js";
import { mergeLedgers } from "../../../domain/community/memberMerge.js";
import { memberRequestSchema } from "../../../domain/community/schemas.js";
import { DomainError } from "../../../domain/DomainError.js";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { createStaffStamp } from "../../../domain/stamp.js";
import { admitAccount, deleteMember, saveMember } from "./support/accounts.js";
import { updateResponseCounts } from "./support/announcements.js";
import { queryIncompleteRuns } from "./support/billing.js";
import { deleteJoinCode } from "./support/joinCodes.js";
import { saveLedgerRecords, updateRunTotals } from "./support/ledgers.js";
import { defineAdminOperation } from "./support/operations.js";

async function readHistory(transaction, account) {
  const [bills, payments, proofs, responses] = await Promise.all(
    ["bills", "payments", "paymentProofs", "meetingResponses"].map((collectionName) =>
      transaction.findRecords(collectionName, "memberId", account.id),
    ),
  );
  return { account, bills, payments, proofs, responses };
}

/** An incomplete run may still hold the id of the member that the merge deletes. */
async function assertBillingComplete(transaction) {
  const [run] = await transaction.queryRecords(
    queryIncompleteRuns(transaction.getCollection("billingRuns")),
  );
  if (run)
    throw new DomainError("community/billing-incomplete", `run ${run.id} has pending members`);
}

function saveMergedLedger(transaction, { target, source, ledger }) {
  const bills = [...target.bills, ...source.bills];
  const payments = [...target.payments, ...source.payments];
  saveLedgerRecords(transaction, { bills, payments }, ledger);
  updateRunTotals(transaction, bills, ledger.bills);

  const hasApplication = [target, source].some(({ account }) => account.status === "pending");
  const needsAdmission = hasApplication && ledger.account.status !== "active";
  saveMember(
    transaction,
    target.account,
    needsAdmission ? admitAccount(transaction, ledger.account) : ledger.account,
  );
  deleteMember(transaction, source.account);
}

function moveProofs(transaction, proofs, { id: memberId, name: memberName, pendingProofs }) {
  for (const proof of proofs) {
    const { billIds } = pendingProofs.find(({ id }) => id === proof.id) ?? proof;
    transaction.saveRecord("paymentProofs", proof, { ...proof, memberId, memberName, billIds });
  }
}

/** Where both members responded to a meeting, the target's response stays. */
function moveResponses(transaction, { target, source }) {
  for (const response of source.responses) {
    const { announcementId } = response;
    transaction.deleteRecord("meetingResponses", response.id);
    if (target.responses.some((other) => other.announcementId === announcementId)) {
      updateResponseCounts(transaction, announcementId, {
        removedResponses: [response],
        addedResponses: [],
      });
    } else {
      transaction.createRecord("meetingResponses", createMeetingResponse(target.account, response));
    }
  }
}

/**
 * Merges the member `sourceMemberId` into the member `memberId`. When the source is an applicant,
 * this confirms their link. A repeat changes nothing.
 */
export const mergeCommunityMembers = defineAdminOperation(
  memberRequestSchema.extend({ sourceMemberId: idSchema }),
  async (transaction, { memberId, sourceMemberId }, staff) => {
    const targetAccount = await transaction.requireRecord("memberAccounts", memberId);
    if (targetAccount.events.some(({ subjectId }) => subjectId === sourceMemberId)) return;
    const sourceAccount = await transaction.requireRecord("memberAccounts", sourceMemberId);
    await assertBillingComplete(transaction);
    const [target, source] = await Promise.all([
      readHistory(transaction, targetAccount),
      readHistory(transaction, sourceAccount),
    ]);

    const ledger = mergeLedgers(target, source, createStaffStamp(staff, transaction.now));
    saveMergedLedger(transaction, { target, source, ledger });
    moveProofs(transaction, [...target.proofs, ...source.proofs], ledger.account);
    moveResponses(transaction, { target, source });
    if (sourceAccount.joinCode) deleteJoinCode(transaction, sourceAccount.joinCode);
  },
);
