import { groupBy } from "../collections.js";
import { listContributions } from "./contributions.js";
import { isZero, mapTotals, sumTotals } from "./totals.js";

/**
 * Sums the `summaries` that share an id, and returns the nonzero ones in id order. Increments leave
 * zeros behind, so stored summaries pass through this function before a comparison.
 */
export function mergeSummaries(summaries) {
  return [...groupBy(summaries, ({ id }) => id).values()]
    .map((group) => ({ ...group[0], totals: sumTotals(group.map(({ totals }) => totals)) }))
    .filter(({ totals }) => !isZero(totals))
    .sort((first, second) => (first.id < second.id ? -1 : 1));
}

/** Returns the `lookups` of a whole history, in which `transfers` tell where each order was. */
export function createHistoryLookups({ branches, transfers }) {
  const timeZones = new Map(branches.map(({ id, timeZone }) => [id, timeZone]));
  const newestFirst = transfers
    .filter(({ status }) => status === "received")
    .sort((first, second) => second.receivedAt - first.receivedAt);
  const transfersByOrderId = groupBy(newestFirst, ({ orderId }) => orderId);

  return {
    getTimeZone: (branchId) => timeZones.get(branchId),
    getHoldingBranchId: (order, at) =>
      transfersByOrderId.get(order.id)?.find(({ receivedAt }) => receivedAt <= at)?.toBranchId ??
      order.originBranchId,
  };
}

/** Returns every summary of `records`: `{ branches, orders, payments, expenses, transfers }`. */
export function calculateSummaries(records) {
  return mergeSummaries(listContributions(records, createHistoryLookups(records)));
}

/** Returns the amounts to add to each summary when `previousRecords` become `records`. */
export function calculateSummaryDeltas(previousRecords, records, lookups) {
  const reversals = listContributions(previousRecords, lookups).map((contribution) => ({
    ...contribution,
    totals: mapTotals(contribution.totals, (value) => -value),
  }));
  return mergeSummaries([...reversals, ...listContributions(records, lookups)]);
}
