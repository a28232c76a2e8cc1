// A merge moves the `source` member's business and history to the `target` member, who keeps their
// name and number. Confirming a link is the merge of an applicant, who has no history.
import { groupBy, sumBy } from "../collections.js";
import { DomainError } from "../DomainError.js";
import { reduceOpeningPayment, settleOpenBills, voidLedgerBill } from "./ledger.js";
import { addMemberEvent, wasAdmitted } from "./memberAccount.js";

/** Two businesses are two members, so at most one of the accounts can use the app. */
export function canMergeAccounts(target, source) {
  return (
    target.id !== source.id &&
    wasAdmitted(target) &&
    (target.businessId === null || source.businessId === null)
  );
}

/** Returns what the other member had paid in the run of `billId` when `openingPayment` was imported. */
function sumEarlierAllocations({ bills, payments }, billId, openingPayment) {
  const { runId } = bills.find(({ id }) => id === billId);
  const otherBill = bills.find(
    (bill) => bill.runId === runId && bill.id !== billId && !bill.isVoided,
  );
  const allocations = payments
    .filter(({ createdAt }) => createdAt <= openingPayment.createdAt)
    .flatMap((payment) => payment.allocations)
    .filter((allocation) => allocation.billId === otherBill?.id);
  return sumBy(allocations, ({ amountIdr }) => amountIdr);
}

/** An imported month states all that had been paid for it, so it includes the earlier payments. */
function deduplicateOpeningPayments(ledger) {
  let nextLedger = ledger;
  for (const payment of ledger.payments.filter(({ kind }) => kind === "opening")) {
    for (const { billId, amountIdr } of payment.allocations) {
      const repeatedIdr = Math.min(amountIdr, sumEarlierAllocations(nextLedger, billId, payment));
      if (repeatedIdr === 0) continue;
      nextLedger = reduceOpeningPayment(nextLedger, {
        paymentId: payment.id,
        billId,
        amountIdr: repeatedIdr,
      });
    }
  }
  return nextLedger;
}

function getBillPriority(bill) {
  return bill.isVoided ? -1 : bill.paidIdr;
}

/** Where one run billed both members, maps the id of the less paid bill to that of the other. */
function mapDuplicateBillIds(bills) {
  const billsByRunId = groupBy(
    bills.filter((bill) => !bill.isDuplicate),
    (bill) => bill.runId,
  );
  const entries = [...billsByRunId.values()]
    .filter((runBills) => runBills.length > 1)
    .map(([first, second]) =>
      getBillPriority(second) > getBillPriority(first)
        ? [first.id, second.id]
        : [second.id, first.id],
    );
  return new Map(entries);
}

/** Returns the account whose membership continues: the active one that joined first, or `target`. */
function selectMembership(target, source) {
  if (source.status !== "active") return target;
  if (target.status !== "active") return source;
  // Opening history puts `joinedPeriod` before `joinedAt`.
  const order =
    target.joinedPeriod.localeCompare(source.joinedPeriod) || target.joinedAt - source.joinedAt;
  return order <= 0 ? target : source;
}

function mergeAccounts(target, source, keptBillIdsByDuplicateId) {
  const { status, wasRemoved, joinedAt, joinedPeriod } = selectMembership(target, source);
  const { businessId, businessName } = source.businessId ? source : target;
  const pendingProofs = [...target.pendingProofs, ...source.pendingProofs].map((proof) => ({
    ...proof,
    billIds: proof.billIds.map((billId) => keptBillIdsByDuplicateId.get(billId) ?? billId),
  }));
  return {
    ...target,
    status,
    wasRemoved,
    joinedAt,
    joinedPeriod,
    businessId,
    businessName,
    ownerName: target.ownerName || source.ownerName,
    phone: target.phone ?? source.phone,
    joinCode: businessId ? null : target.joinCode,
    linkCandidates: [],
    pendingProofs,
    events: [...target.events, ...source.events].sort((first, second) => first.at - second.at),
  };
}

/** Returns the merged ledger. `target` and `source` must each hold the member's whole history. */
export function mergeLedgers(target, source, { staffName, at }) {
  const { id: memberId, name: memberName } = target.account;
  if (!canMergeAccounts(target.account, source.account)) {
    throw new DomainError(
      "community/not-mergeable",
      `member ${source.account.id} cannot be merged into member ${memberId}`,
    );
  }
  const history = deduplicateOpeningPayments({
    bills: [...target.bills, ...source.bills],
    payments: [...target.payments, ...source.payments],
  });
  const keptBillIdsByDuplicateId = mapDuplicateBillIds(history.bills);
  const account = addMemberEvent(
    mergeAccounts(target.account, source.account, keptBillIdsByDuplicateId),
    {
      kind: wasAdmitted(source.account) ? "merged" : "linked",
      subjectId: source.account.id,
      subjectName: source.account.name,
      staffName,
      at,
    },
  );
  const bills = history.bills.map((bill) => ({
    ...bill,
    memberId,
    memberName,
    businessId: account.businessId,
    isDuplicate: bill.isDuplicate || keptBillIdsByDuplicateId.has(bill.id),
  }));
  // A receipt keeps the name and the member number under which it was issued.
  const payments = history.payments.map((payment) => ({
    ...payment,
    memberId,
  }));

  const voidFields = { voidReason: null, voidedByName: staffName, voidedAt: at };
  return settleOpenBills(
    [...keptBillIdsByDuplicateId.keys()].reduce(
      (ledger, billId) => voidLedgerBill(ledger, billId, voidFields),
      { account, bills, payments },
    ),
  );
}
