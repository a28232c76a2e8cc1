// These hooks follow the session's branch filter.
import {
  queryDaySummaries,
  queryRangeSummaries,
  queryReportSummaries,
} from "../../data/reports/summaries.js";
import { getPeriodUnit } from "../../domain/businessDate.js";
import { isUnfinishedPeriod, listCutoffDates } from "../../domain/reports/comparison.js";
import {
  calculateReport,
  calculateTodayFigures,
  listCurrentDates,
} from "../../domain/reports/report.js";
import { calculateRevenueTrend, getEarlierTrendRange } from "../../domain/reports/revenueTrend.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { combineResults, useLiveQuery, useQueryOnce } from "../useLiveData.js";
import { useSelectedBranches } from "../useSelectedBranches.js";
import { useHasRole, useSession } from "../useSession.js";

/** Null `dates` disable the subscription. */
function useDaySummaries(dates) {
  const branchId = useSession().selectedBranchId;
  return useLiveQuery("daySummaries", queryDaySummaries, dates && { branchId, dates });
}

export function useTodayFigures(now) {
  const branches = useSelectedBranches();
  const result = useDaySummaries(listCurrentDates(branches, now));
  const summaries = result.data;
  return { ...result, data: summaries && calculateTodayFigures({ summaries, branches, now }) };
}

export function useRevenueTrend(now) {
  const branches = useSelectedBranches();
  const branchId = useSession().selectedBranchId;
  // One month summary replaces five reads, but only an owner can read it.
  const kind = useHasRole(OWNER_ROLES) ? "month" : "day";
  const params = { kind, branchId, ...getEarlierTrendRange(branches, now) };
  const result = combineResults({
    // Each payment and each finished stage rewrites its month's summary, but no earlier day's revenue.
    earlierSummaries: useQueryOnce("rangeSummaries", queryRangeSummaries, params),
    yesterdaySummaries: useDaySummaries(listCutoffDates("day", branches, now)),
    todaySummaries: useDaySummaries(listCurrentDates(branches, now)),
  });
  const data = result.data && calculateRevenueTrend({ ...result.data, branches, now });
  return { ...result, data };
}

export function useReport(period, now) {
  const branches = useSelectedBranches();
  const branchId = useSession().selectedBranchId;
  const unit = getPeriodUnit(period);
  const needsCutoff = unit !== "day" && isUnfinishedPeriod(period, branches, now);
  const result = combineResults({
    summaries: useLiveQuery("reportSummaries", queryReportSummaries, { branchId, period }),
    cutoffSummaries: useDaySummaries(needsCutoff ? listCutoffDates(unit, branches, now) : null),
  });
  const data = result.data && calculateReport({ ...result.data, period, branches, now });
  return { ...result, data };
}
