import { TIME_ZONES } from "../businessDate.js";
import { groupBy } from "../collections.js";
import { listContributions } from "./summarySources.js";
import { isZero, mapTotals, sumTotals } from "./totals.js";

/** The result names only its nonzero entries, each with the last name that `group` gives it. */
function sumSummaryGroup(group) {
  const { id, kind, branchId, staffId, period } = group[0];
  const totals = sumTotals(group.map((summary) => summary.totals));
  const latestNames = new Map(group.flatMap(({ names = {} }) => Object.entries(names)));
  const entryKeys = Object.keys({ ...totals.services, ...totals.staff, ...totals.orders });
  const names = Object.fromEntries(entryKeys.map((key) => [key, latestNames.get(key)]));
  // Merging an empty map into a stored summary would erase its names.
  return {
    id,
    kind,
    branchId,
    period,
    totals,
    ...(staffId && { staffId }),
    ...(entryKeys.length > 0 && { names }),
  };
}

export function negateSummary(summary) {
  return { ...summary, totals: mapTotals(summary.totals, (value) => -value) };
}

/**
 * Sums the `summaries` that share an id, and returns the nonzero ones in id order. Increments leave
 * zeros behind, so stored summaries pass through this function before a comparison.
 */
export function mergeSummaries(summaries) {
  return [...groupBy(summaries, ({ id }) => id).values()]
    .map(sumSummaryGroup)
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

/** Returns every summary of `records`, which has a list for each of SUMMARIZED_COLLECTIONS. */
export function calculateSummaries(records) {
  return mergeSummaries(listContributions(records, createHistoryLookups(records)));
}

/** Returns false when the dated contributions cancel out, as they then do in every time zone. */
export function changesDatedTotals(previousRecords, records) {
  const [previousJson, json] = [previousRecords, records].map((version) => {
    const contributions = listContributions(version, { getTimeZone: () => TIME_ZONES[0] });
    return JSON.stringify(contributions.filter(({ period }) => period !== null));
  });
  return previousJson !== json;
}

/** Returns the amounts to add to each summary when `previousRecords` become `records`. */
export function calculateSummaryDeltas(previousRecords, records, lookups) {
  const reversals = listContributions(previousRecords, lookups).map(negateSummary);
  return mergeSummaries([...reversals, ...listContributions(records, lookups)]);
}
