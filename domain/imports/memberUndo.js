import { DomainError } from "../DomainError.js";

export function listImportedBills({ account, bills }, { balances: history }) {
  const billIds = history.map(({ period }) => account.duesByPeriod[period].id);
  return bills.filter(({ id }) => billIds.includes(id));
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
    (entry.action === "create" && hasOtherRecords(member, entry, referrers));
  if (isUsed) throw new DomainError("import/record-used", `member ${entry.recordId} is in use`);
}
