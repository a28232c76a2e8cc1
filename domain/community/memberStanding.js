// What a member owes, derived from the summaries in their account.
import { getBusinessDate } from "../businessDate.js";
import { sumBy } from "../collections.js";
import { getBillBalance } from "./bill.js";
import { getLastDuesPeriod, isBillable, paysDues, wasAdmitted } from "./memberAccount.js";
import { projectOpenBills } from "./paymentProof.js";

/** Returns the summary of the member's dues bill for `period`, or null without one. */
export function getDuesBill(account, period) {
  return account.duesByPeriod[period] ?? null;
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

/** Returns the status of an account or a membership, or "rejected" for a declined applicant. */
export function getMembershipState(member) {
  return member.status === "removed" && !wasAdmitted(member) ? "rejected" : member.status;
}

/** Returns whether the member has this month's dues bill, or any bill in a month without dues. */
export function isBilled(account, { community, currentPeriod }) {
  if (paysDues(account) && community.issuedDuesPeriods.includes(currentPeriod)) {
    return getDuesBill(account, currentPeriod)?.isVoided === false;
  }
  return getLastDuesPeriod(account) !== null || account.oneOffBills.length > 0;
}

/** Returns "arrears", "unpaid", "exempt", "unbilled" or "settled"; or else the inactive state. */
export function getStanding(account, { community, currentPeriod, today }) {
  if (account.status !== "active") return getMembershipState(account);
  if (getArrears(account, today).billCount > 0) return "arrears";
  if (account.balanceIdr > 0) return "unpaid";
  if (account.isExempt) return "exempt";
  return isBilled(account, { community, currentPeriod }) ? "settled" : "unbilled";
}

/** Returns the standing, followed by "exempt" for an exempt member who still owes money. */
export function listStandings(account, context) {
  const standing = getStanding(account, context);
  return account.isExempt && ["arrears", "unpaid"].includes(standing)
    ? [standing, "exempt"]
    : [standing];
}

/** A voided bill counts here, so that billing late joiners never undoes a waiver. */
export function needsDuesBill(account, period) {
  return isBillable(account, period) && !getDuesBill(account, period);
}

/** Returns the month of joining or `currentPeriod`, when it was issued without this member. */
export function findUnbilledPeriod(account, community, currentPeriod) {
  return [account.joinedPeriod, currentPeriod].find(
    (period) => community.issuedDuesPeriods.includes(period) && needsDuesBill(account, period),
  );
}

/** A member needs no reminder twice in a day, nor for bills that their pending proofs cover. */
export function needsReminder(account, today, timeZone) {
  const { lastRemindedAt } = account;
  if (lastRemindedAt && getBusinessDate(lastRemindedAt, timeZone) >= today) return false;
  return projectOpenBills(account).some((bill) => bill.dueDate < today);
}
