import { calculateSummaries } from "../../domain/reports/calculateSummaries.js";
import { SUMMARIZED_COLLECTIONS } from "../../domain/reports/summarySources.js";
import { sumTotals } from "../../domain/reports/totals.js";

/** Computes the summaries of `kind` from the records of `business`, and sums them. */
export async function calculateTotals(business, kind = "day") {
  const entries = SUMMARIZED_COLLECTIONS.map(async (name) => [name, await business.list(name)]);
  const summaries = calculateSummaries(Object.fromEntries(await Promise.all(entries)));
  const totalsList = summaries
    .filter((summary) => summary.kind === kind)
    .map(({ totals }) => totals);
  return { revenueIdr: 0, salesIdr: 0, ...sumTotals(totalsList) };
}
