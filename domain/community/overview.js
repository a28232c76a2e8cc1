// The manager's document: the join code, the sequences, and totals over all member accounts.
// Totals that depend on the date are kept by date, so that time passing needs no write.
import { sumBy } from "../collections.js";
import { getBillBalance } from "./bill.js";
import { paysDues } from "./memberAccount.js";

export const OVERVIEW_ID = "current";

export function createOverview({ communityId, managerBusinessId, joinCode }) {
  return {
    id: OVERVIEW_ID,
    communityId,
    managerBusinessId,
    joinCode,
    lastMemberNumber: 0,
    lastReceiptNumber: 0,
    activeMemberCount: 0,
    settledMemberCount: 0,
    pendingMemberCount: 0,
    pendingProofCount: 0,
    payerCountByJoinedPeriod: {},
    debtorCountByOldestDueDate: {},
    balanceIdrByDueDate: {},
  };
}

function addEntries(totals, entries, sign) {
  const nextTotals = { ...totals };
  for (const [key, value] of entries) {
    nextTotals[key] = (nextTotals[key] ?? 0) + sign * value;
    if (nextTotals[key] === 0) delete nextTotals[key];
  }
  return nextTotals;
}

/** `sign` is 1 to add `account` to the totals, and -1 to subtract it. */
function addAccount(overview, account, sign) {
  if (!account) return overview;
  const isActive = account.status === "active";
  const isSettled = isActive && account.balanceIdr === 0;
  const payers = paysDues(account) ? [[account.joinedPeriod, 1]] : [];
  const debtors = account.oldestDueDate ? [[account.oldestDueDate, 1]] : [];
  const balances = account.openBills.map((bill) => [bill.dueDate, getBillBalance(bill)]);
  return {
    ...overview,
    activeMemberCount: overview.activeMemberCount + (isActive ? sign : 0),
    settledMemberCount: overview.settledMemberCount + (isSettled ? sign : 0),
    pendingMemberCount: overview.pendingMemberCount + (account.status === "pending" ? sign : 0),
    pendingProofCount: overview.pendingProofCount + sign * account.pendingProofs.length,
    payerCountByJoinedPeriod: addEntries(overview.payerCountByJoinedPeriod, payers, sign),
    debtorCountByOldestDueDate: addEntries(overview.debtorCountByOldestDueDate, debtors, sign),
    balanceIdrByDueDate: addEntries(overview.balanceIdrByDueDate, balances, sign),
  };
}

/** `previousAccount` is null for a new account, and `account` is null for a deleted one. */
export function applyAccountChange(overview, previousAccount, account) {
  return addAccount(addAccount(overview, previousAccount, -1), account, 1);
}

function sumMatching(totals, isMatchingKey) {
  return sumBy(Object.keys(totals).filter(isMatchingKey), (key) => totals[key]);
}

export function countBillableMembers(overview, period) {
  return sumMatching(overview.payerCountByJoinedPeriod, (joinedPeriod) => joinedPeriod <= period);
}

export function getTotalArrears(overview, today) {
  const isOverdue = (dueDate) => dueDate < today;
  return {
    memberCount: sumMatching(overview.debtorCountByOldestDueDate, isOverdue),
    amountIdr: sumMatching(overview.balanceIdrByDueDate, isOverdue),
  };
}
