import { summarizeLedger } from "../community/accountSummary.js";
import { reduceOpeningPayment, removeOpeningHistory } from "../community/ledger.js";
import { DomainError } from "../DomainError.js";
import { splitHistory } from "./memberHistory.js";

export function listImportedBills({ account, bills }, { balances: history }) {
  const billIds = splitHistory(history).newMonths.map(
    ({ period }) => account.duesByPeriod[period].id,
  );
  return bills.filter(({ id }) => billIds.includes(id));
}

/** Returns what the entry paid on the bills that existed before it. */
function listSettlements({ account }, { id: paymentId, balances: history }) {
  return splitHistory(history).settledMonths.map(({ period, settledIdr }) => ({
    paymentId,
    billId: account.duesByPeriod[period].id,
    amountIdr: settledIdr,
  }));
}

/** A member had no credit beside an open bill, so any credit is from a later change. */
function areSettlementsUnchanged(member, entry) {
  const payment = member.payments.find(({ id }) => id === entry.id);
  return listSettlements(member, entry).every(
    ({ billId, amountIdr }) =>
      member.account.creditIdr === 0 &&
      payment.allocations.some((other) => other.billId === billId && other.amountIdr === amountIdr),
  );
}

/** The opening payment has the entry's id, and must still pay exactly the imported bills. */
function isHistoryUnchanged(member, entry) {
  return listImportedBills(member, entry).every(
    ({ runId, period, isVoided, reissues, paidIdr, allocations }) =>
      !isVoided &&
      reissues.length === 0 &&
      !member.bills.some((bill) => bill.isDuplicate && bill.runId === runId) &&
      paidIdr === entry.balances.find((month) => month.period === period).paidIdr &&
      allocations.every(({ paymentId }) => paymentId === entry.id),
  );
}

/** A member without any use has one event, their addition. */
function hasOtherRecords(
  { account, bills, payments, responses },
  entry,
  { applicants, incompleteRuns },
) {
  return (
    account.events.length > 1 ||
    responses.length > 0 ||
    bills.length > entry.balances.length ||
    payments.some(({ id }) => id !== entry.id) ||
    incompleteRuns.some(({ pendingMemberIds }) => pendingMemberIds.includes(account.id)) ||
    applicants.some(({ linkCandidates }) =>
      linkCandidates.some(({ memberId }) => memberId === account.id),
    )
  );
}

/**
 * `member` is `{ account, bills, payments, responses }`. `referrers` is the community's
 * `{ applicants, incompleteRuns }`, which can hold the member's id.
 */
export function assertMemberUnused(member, entry, referrers) {
  const isUsed =
    !member.account ||
    member.account.pendingProofs.length > 0 ||
    !isHistoryUnchanged(member, entry) ||
    !areSettlementsUnchanged(member, entry) ||
    (entry.action === "create" && hasOtherRecords(member, entry, referrers));
  if (isUsed) throw new DomainError("import/record-used", `member ${entry.recordId} is in use`);
}

/** Returns the stored `member` as they were before `entry` added to them. */
export function revertMemberEntry(member, entry) {
  const importedBills = listImportedBills(member, entry);
  const ledger = listSettlements(member, entry).reduce(reduceOpeningPayment, member);
  const bills = ledger.bills.filter((bill) => !importedBills.some(({ id }) => id === bill.id));
  const account = {
    ...removeOpeningHistory(member.account, importedBills),
    // A member who has rejoined since keeps that later month.
    joinedPeriod: [entry.previousJoinedPeriod, member.account.joinedPeriod].sort().at(-1),
  };
  const reopenedBills = bills.filter((bill) => !member.bills.includes(bill));
  return {
    ...member,
    bills,
    account: summarizeLedger({ account, bills: reopenedBills, payments: [] }),
  };
}
