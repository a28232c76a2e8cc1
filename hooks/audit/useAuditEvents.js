import { queryAuditEvents, queryUnreviewedEvents } from "../../data/audit/auditEvents.js";
import { queryPeriodSummaries, queryUnreviewedCounts } from "../../data/reports/summaries.js";
import { listStaffAuditTotals } from "../../domain/audit/staffTotals.js";
import { sumBy } from "../../domain/collections.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { useLiveQuery, usePaginatedQuery } from "../useLiveData.js";
import { useHasRole, useSession } from "../useSession.js";

// These hooks follow the session's branch filter. Null arguments disable a subscription.

/** `filter` is `{ staffId, groups, period }`. */
export function useAuditEvents(filter) {
  const { selectedBranchId: branchId, activeBranch } = useSession();
  const params = { ...filter, branchId, timeZone: activeBranch.timeZone };
  return usePaginatedQuery("auditEvents", queryAuditEvents, params);
}

/** `filter` is `{ staffId, groups }`. */
export function useUnreviewedEvents(filter) {
  const branchId = useSession().selectedBranchId;
  return usePaginatedQuery(
    "unreviewedEvents",
    queryUnreviewedEvents,
    filter && { ...filter, branchId },
  );
}

/** Returns the number of unreviewed events. It is 0 while loading, and for anyone but an owner. */
export function useUnreviewedCount() {
  const branchId = useSession().selectedBranchId;
  const params = useHasRole(OWNER_ROLES) ? { branchId } : null;
  const { data = [] } = useLiveQuery("unreviewedCounts", queryUnreviewedCounts, params);
  return sumBy(data, ({ totals }) => totals.eventCount);
}

export function useStaffAuditTotals(month) {
  const branchId = useSession().selectedBranchId;
  const params = { kinds: ["auditMonth"], branchId, firstPeriod: month, lastPeriod: month };
  const result = useLiveQuery("periodSummaries", queryPeriodSummaries, params);
  return { ...result, data: result.data && listStaffAuditTotals(result.data) };
}
