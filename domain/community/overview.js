// The admins' document: the join code, the sequences, and totals over all member accounts.
// Totals that depend on the date are kept by date, so that time passing needs no write.
import { sumBy } from "../collections.js";
import { getBillBalance } from "./bill.js";
import { getLastDuesPeriod, isAccountOpen, isBillable, paysDues } from "./memberAccount.js";

export const OVERVIEW_ID = "current";

export function createOverview({ communityId, managerBusinessId, joinCode }) {
  return {
    id: OVERVIEW_ID,
    communityId,
    adminBusinessIds: [managerBusinessId],
    joinCode,
    lastMemberNumber: 0,
    lastReceiptNumber: 0,
    activeMemberCount: 0,
    openAccountCount: 0,
    pendingMemberCount: 0,
    pendingProofCount: 0,
    payerCountByJoinedPeriod: {},
    billedPayerCountByPeriod: {},
    settledCountByLastDuesPeriod: {},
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
  const lastDuesPeriod = getLastDuesPeriod(account);
  const settledMembers =
    isActive && account.balanceIdr === 0 && lastDuesPeriod ? [[lastDuesPeriod, 1]] : [];
  const billedPayers = Object.keys(account.duesByPeriod)
    .filter((period) => isBillable(account, period))
    .map((period) => [period, 1]);
  const payers = paysDues(account) ? [[account.joinedPeriod, 1]] : [];
  const debtors = account.oldestDueDate ? [[account.oldestDueDate, 1]] : [];
  const balances = account.openBills.map((bill) => [bill.dueDate, getBillBalance(bill)]);
  return {
    ...overview,
    activeMemberCount: overview.activeMemberCount + (isActive ? sign : 0),
    openAccountCount: overview.openAccountCount + (isAccountOpen(account) ? sign : 0),
    pendingMemberCount: overview.pendingMemberCount + (account.status === "pending" ? sign : 0),
    pendingProofCount: overview.pendingProofCount + sign * account.pendingProofs.length,
    payerCountByJoinedPeriod: addEntries(overview.payerCountByJoinedPeriod, payers, sign),
    billedPayerCountByPeriod: addEntries(overview.billedPayerCountByPeriod, billedPayers, sign),
    settledCountByLastDuesPeriod: addEntries(
      overview.settledCountByLastDuesPeriod,
      settledMembers,
      sign,
    ),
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

export function countUnbilledMembers(overview, period) {
  return countBillableMembers(overview, period) - (overview.billedPayerCountByPeriod[period] ?? 0);
}

export function countSettledMembers(overview, minSettledPeriod) {
  return sumMatching(overview.settledCountByLastDuesPeriod, (period) => period >= minSettledPeriod);
}

/** Returns the inclusive bounds of the matrix, which opening history extends in both directions. */
export function getMatrixPeriodRange(overview, { createdPeriod }, currentPeriod) {
  const periods = [
    createdPeriod,
    currentPeriod,
    ...Object.keys(overview.billedPayerCountByPeriod),
  ].sort();
  return { min: periods[0], max: periods.at(-1) };
}

export function getTotalArrears(overview, today) {
  const isOverdue = (dueDate) => dueDate < today;
  return {
    memberCount: sumMatching(overview.debtorCountByOldestDueDate, isOverdue),
    amountIdr: sumMatching(overview.balanceIdrByDueDate, isOverdue),
  };
}
