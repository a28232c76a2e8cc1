// The branch count bounds each query: a branch has one summary of a kind for each period.
import { query, where } from "firebase/firestore";
import { getPeriodUnit, shiftPeriod } from "../../domain/businessDate.js";
import { whereEqualUnlessNull } from "../queryConstraints.js";
import { getBusinessCollection } from "../references.js";

function querySummaries(client, kind, branchId, ...constraints) {
  return query(
    getBusinessCollection(client, "summaries"),
    where("kind", "==", kind),
    ...whereEqualUnlessNull("branchId", branchId),
    ...constraints,
  );
}

export function queryStatusCounts(client, { branchId }) {
  return querySummaries(client, "statusCounts", branchId);
}

export function queryReceivableTotals(client, { branchId }) {
  return querySummaries(client, "receivables", branchId);
}

/** Selects the `kind` ("day" or "month") summaries within `firstPeriod` to `lastPeriod`. */
export function queryPeriodSummaries(client, { kind, branchId, firstPeriod, lastPeriod }) {
  return querySummaries(
    client,
    kind,
    branchId,
    where("period", ">=", firstPeriod),
    where("period", "<", shiftPeriod(lastPeriod, 1)),
  );
}

export function queryDaySummaries(client, { branchId, dates }) {
  return querySummaries(client, "day", branchId, where("period", "in", dates));
}

/** Selects the summaries of `period`, and of the previous one for comparison. */
export function queryReportSummaries(client, { branchId, period }) {
  return queryPeriodSummaries(client, {
    kind: getPeriodUnit(period) === "day" ? "day" : "month",
    branchId,
    firstPeriod: shiftPeriod(period, -1),
    lastPeriod: period,
  });
}
