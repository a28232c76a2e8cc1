import {
  assertMemberUnused,
  listImportedBills,
  revertMemberEntry,
} from "../../../../domain/imports/memberUndo.js";
import { deleteMember } from "../../community/support/accounts.js";
import { deleteJoinCode } from "../../community/support/joinCodes.js";
import { saveLedger, updateRunTotals } from "../../community/support/ledgers.js";
import { processEntries } from "./processEntries.js";

async function readMember(transaction, memberId) {
  const [account, bills, payments, responses] = await Promise.all([
    transaction.readRecord("memberAccounts", memberId),
    ...["bills", "payments", "meetingResponses"].map((collectionName) =>
      transaction.findRecords(collectionName, "memberId", memberId),
    ),
  ]);
  return [memberId, { account, bills, payments, responses }];
}

/** Deletes each run that only held imported history, and updates the totals of the others. */
function removeFromRuns(transaction, runs, bills) {
  const emptyRuns = runs.filter(
    ({ id, period, billCount }) =>
      !transaction.community.issuedDuesPeriods.includes(period) &&
      billCount > 0 &&
      billCount === bills.filter(({ runId }) => runId === id).length,
  );
  updateRunTotals(
    transaction,
    bills,
    bills.map((bill) => ({ ...bill, isVoided: true })),
  );
  emptyRuns.forEach(({ id }) => transaction.deleteRecord("billingRuns", id));
}

export async function undoMemberEntries(transaction, _, entries) {
  const [runs, incompleteRuns, voidedBills, applicants, ...memberPairs] = await Promise.all([
    transaction.findRecords("billingRuns", "kind", "dues"),
    transaction.findRecords("billingRuns", "isComplete", false),
    transaction.findRecords("bills", "isVoided", true),
    transaction.findRecords("memberAccounts", "status", "pending"),
    ...entries.map(({ recordId }) => readMember(transaction, recordId)),
  ]);
  const members = new Map(memberPairs);
  const removedBills = [];

  const results = processEntries(entries, (entry) => {
    const member = members.get(entry.recordId);
    assertMemberUnused(member, entry, { applicants, incompleteRuns });
    const bills = listImportedBills(member, entry);
    bills.forEach(({ id }) => transaction.deleteRecord("bills", id));
    transaction.deleteRecord("payments", entry.id);
    removedBills.push(...bills);

    if (entry.action === "create") {
      deleteJoinCode(transaction, member.account.joinCode);
      deleteMember(transaction, member.account);
      return;
    }
    const revertedMember = revertMemberEntry(member, entry);
    saveLedger(transaction, member, revertedMember);
    updateRunTotals(transaction, member.bills, revertedMember.bills);
    members.set(entry.recordId, revertedMember);
  });

  // A run's totals omit its voided bills, which still need the run in order to be reissued.
  const removableRuns = runs.filter(({ id }) => !voidedBills.some(({ runId }) => runId === id));
  removeFromRuns(transaction, removableRuns, removedBills);
  return results;
}
