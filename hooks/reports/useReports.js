// These hooks follow the session's branch filter.
import { queryDaySummaries, queryReportSummaries } from "../../data/reports/summaries.js";
import {
  calculateReport,
  calculateTodayFigures,
  listCurrentDates,
} from "../../domain/reports/report.js";
import { useLiveQuery } from "../useLiveData.js";
import { useSelectedBranches } from "../useSelectedBranches.js";
import { useSession } from "../useSession.js";

export function useTodayFigures(now) {
  const branches = useSelectedBranches();
  const result = useLiveQuery("daySummaries", queryDaySummaries, {
    branchId: useSession().selectedBranchId,
    dates: listCurrentDates(branches, now),
  });
  const summaries = result.data;
  return { ...result, data: summaries && calculateTodayFigures({ summaries, branches, now }) };
}

export function useReport(period, now) {
  const branches = useSelectedBranches();
  const branchId = useSession().selectedBranchId;
  const result = useLiveQuery("reportSummaries", queryReportSummaries, { branchId, period });
  const summaries = result.data;
  return { ...result, data: summaries && calculateReport({ period, summaries, branches, now }) };
}
