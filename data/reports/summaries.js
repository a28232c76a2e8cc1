// The branch count bounds each query: a branch has one summary of a kind for each period.
import { query, where } from "firebase/firestore";
import { getEnclosingPeriod, getPeriodUnit, shiftPeriod } from "../../domain/businessDate.js";
import { whereEqualUnlessNull } from "../queryConstraints.js";
import { getBusinessCollection } from "../references.js";

function querySummaries(client, kinds, branchId, ...constraints) {
  return query(
    getBusinessCollection(client, "summaries"),
    where("kind", "in", kinds),
    ...whereEqualUnlessNull("branchId", branchId),
    ...constraints,
  );
}

export function queryStatusCounts(client, { branchId }) {
  return querySummaries(client, ["statusCounts"], branchId);
}

export function queryReceivableTotals(client, { branchId }) {
  return querySummaries(client, ["receivables"], branchId);
}

export function queryUnreviewedCounts(client, { branchId }) {
  return querySummaries(client, ["unreviewedCounts"], branchId);
}

/** Selects the summaries of `kinds` within `firstPeriod` to `lastPeriod`. */
export function queryPeriodSummaries(client, { kinds, branchId, firstPeriod, lastPeriod }) {
  return querySummaries(
    client,
    kinds,
    branchId,
    where("period", ">=", firstPeriod),
    where("period", "<", shiftPeriod(lastPeriod, 1)),
  );
}

/** Selects the summaries of `kind`, "day" or "month", that cover `firstDate` to `lastDate`. */
export function queryRangeSummaries(client, { kind, branchId, firstDate, lastDate }) {
  return queryPeriodSummaries(client, {
    kinds: [kind],
    branchId,
    firstPeriod: getEnclosingPeriod(firstDate, kind),
    lastPeriod: getEnclosingPeriod(lastDate, kind),
  });
}

export function queryDaySummaries(client, { branchId, dates }) {
  return querySummaries(client, ["day"], branchId, where("period", "in", dates));
}

/** Returns the kinds of summary that together hold all of `period`, private expenses included. */
export function listOwnerSummaryKinds(period) {
  return getPeriodUnit(period) === "day" ? ["day", "privateDay"] : ["month"];
}

/** Selects the summaries of `period`, and of the previous one for comparison. */
export function queryReportSummaries(client, { branchId, period }) {
  return queryPeriodSummaries(client, {
    kinds: listOwnerSummaryKinds(period),
    branchId,
    firstPeriod: shiftPeriod(period, -1),
    lastPeriod: period,
  });
}
