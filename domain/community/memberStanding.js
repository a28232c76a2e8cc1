// What a member owes, derived from the summaries in their account.
import { getBusinessDate } from "../businessDate.js";
import { sumBy } from "../collections.js";
import { getBillBalance, getBillId } from "./bill.js";
import { getDuesRunId } from "./billingRun.js";
import { isBillable, wasAdmitted } from "./memberAccount.js";
import { projectOpenBills } from "./paymentProof.js";

/** Returns the summary of the member's dues bill for `period`, or null without one. */
export function getDuesBill(account, period) {
  const dues = account.duesByPeriod[period];
  return dues ? { ...dues, id: getBillId(getDuesRunId(period), account.id) } : null;
}

export function listReviewBillIds(account) {
  return account.pendingProofs.flatMap((proof) => proof.billIds);
}

export function findPendingProof(account, billId) {
  return account.pendingProofs.find((proof) => proof.billIds.includes(billId));
}

export function getArrears(account, today) {
  const overdueBills = account.openBills.filter((bill) => bill.dueDate < today);
  return { billCount: overdueBills.length, amountIdr: sumBy(overdueBills, getBillBalance) };
}

/** Returns "arrears", "unpaid", "exempt" or "settled"; or else "rejected" or the inactive status. */
export function getStanding(account, today) {
  if (account.status === "removed" && !wasAdmitted(account)) return "rejected";
  if (account.status !== "active") return account.status;
  if (getArrears(account, today).billCount > 0) return "arrears";
  if (account.balanceIdr > 0) return "unpaid";
  return account.isExempt ? "exempt" : "settled";
}

/** Returns the month of joining or `currentPeriod`, when it was issued without this member. */
export function findUnbilledPeriod(account, community, currentPeriod) {
  return [account.joinedPeriod, currentPeriod].find(
    (period) =>
      isBillable(account, period) &&
      community.issuedDuesPeriods.includes(period) &&
      !getDuesBill(account, period),
  );
}

/** A member needs no reminder twice in a day, nor for bills that their pending proofs cover. */
export function needsReminder(account, today, timeZone) {
  const { lastRemindedAt } = account;
  if (lastRemindedAt && getBusinessDate(lastRemindedAt, timeZone) >= today) return false;
  return projectOpenBills(account).some((bill) => bill.dueDate < today);
}
