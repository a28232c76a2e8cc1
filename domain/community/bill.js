import { shiftPeriod } from "../businessDate.js";
import { sumBy } from "../collections.js";
import { formatPeriod } from "../dateFormat.js";
import { allocatePayment } from "../payments/payment.js";

const GRACE_PERIOD_DAYS = 7;

/** Returns the due date of a bill that is issued `today`, which is never already overdue. */
export function getEffectiveDueDate(dueDate, today) {
  return dueDate < today ? shiftPeriod(today, GRACE_PERIOD_DAYS) : dueDate;
}

/** A run bills a member at most once, because both determine the bill's id. A merge keeps the id. */
export function getBillId(runId, memberId) {
  return `${runId}_${memberId}`;
}

/** `staffName` is null for a bill that the schedule issues. */
export function createBill(run, account, { staffName, createdAt }) {
  return {
    id: getBillId(run.id, account.id),
    runId: run.id,
    communityId: account.communityId,
    memberId: account.id,
    memberName: account.name,
    businessId: account.businessId,
    ...toBillLabel(run),
    dueDate: run.dueDate,
    amountIdr: run.amountIdr,
    paidIdr: 0,
    status: "unpaid",
    allocations: [],
    isVoided: false,
    isDuplicate: false,
    reissues: [],
    staffName,
    createdAt,
  };
}

/** Returns the fields that name a bill. A bill of kind "dues" has a null `title`. */
export function toBillLabel({ kind, title, period }) {
  return { kind, title, period };
}

/** Returns the Indonesian title, for receipts and messages. */
export function formatBillTitle({ title, period }) {
  return title ?? `Iuran ${formatPeriod(period, "monthYear", "id")}`;
}

export function getBillBalance(bill) {
  return bill.isVoided ? 0 : bill.amountIdr - bill.paidIdr;
}

export function isBillOpen(bill) {
  return getBillBalance(bill) > 0;
}

/** Returns "voided", "paid", "review", "partial", "overdue" or "open". */
export function getBillState(bill, { today, reviewBillIds }) {
  if (bill.isVoided) return "voided";
  if (!isBillOpen(bill)) return "paid";
  if (reviewBillIds.includes(bill.id)) return "review";
  if (bill.paidIdr > 0) return "partial";
  return bill.dueDate < today ? "overdue" : "open";
}

/** Dues that were issued late keep their month's position, whatever their due date. */
function getSortDate({ kind, period, dueDate }) {
  const periodEnd = `${period}-31`;
  return kind === "dues" && dueDate > periodEnd ? periodEnd : dueDate;
}

export function sortOldestFirst(bills) {
  return [...bills].sort(
    (first, second) =>
      getSortDate(first).localeCompare(getSortDate(second)) || (first.id < second.id ? -1 : 1),
  );
}

/**
 * Spreads `amountIdr` over `chosenBillIds`, then over the other `openBills`, each oldest first.
 * Returns `{ allocations, surplusIdr }`, where an allocation is `{ bill, amountIdr }`.
 */
export function planAllocation(amountIdr, openBills, chosenBillIds = []) {
  const sortedBills = sortOldestFirst(openBills);
  const bills = [
    ...sortedBills.filter((bill) => chosenBillIds.includes(bill.id)),
    ...sortedBills.filter((bill) => !chosenBillIds.includes(bill.id)),
  ];
  const { allocationsIdr, surplusIdr } = allocatePayment(amountIdr, bills.map(getBillBalance));
  const allocations = bills
    .map((bill, index) => ({ bill, amountIdr: allocationsIdr[index] }))
    .filter((allocation) => allocation.amountIdr > 0);
  return { allocations, surplusIdr };
}

/** Returns the totals of a billing run that consists of `bills`. */
export function summarizeBills(bills) {
  const countedBills = bills.filter((bill) => !bill.isVoided);
  return {
    billCount: countedBills.length,
    paidCount: countedBills.filter((bill) => bill.status === "paid").length,
    billedIdr: sumBy(countedBills, (bill) => bill.amountIdr),
    collectedIdr: sumBy(countedBills, (bill) => bill.paidIdr),
  };
}
