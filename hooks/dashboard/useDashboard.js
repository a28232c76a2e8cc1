import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import {
  countDueOrders,
  queryAnyRecords,
  queryDashboardLowStock,
  queryDashboardSessions,
  queryDashboardTransfers,
} from "../../data/dashboard/dashboard.js";
import { getDashboardSessionLimit } from "../../domain/dashboard/dashboard.js";
import { MINUTE_MS } from "../../domain/duration.js";
import { countFilteredOrders } from "../../domain/orders/orderFilter.js";
import { CASHIER_ROLES, OWNER_ROLES } from "../../domain/roles.js";
import { clockStore, getServerTime } from "../../utils/serverTime.js";
import { useReceivableTotals, useStatusCounts } from "../reports/useSummaries.js";
import { useClient } from "../useClient.js";
import { useIsOnline } from "../useIsOnline.js";
import { combineResults, PINNED, useLiveQuery } from "../useLiveData.js";
import { useSelectedBranches } from "../useSelectedBranches.js";
import { useHasRole, useSession } from "../useSession.js";

/**
 * Returns `{ counts, error }` for countDueOrders. A count has no listener, so it repeats when an
 * order enters or leaves the unfinished ones of `statusCounts`, and a minute after the last count.
 */
export function useDueCounts(statusCounts) {
  const client = useClient();
  const { selectedBranchId: branchId, activeBranch } = useSession();
  const { timeZone } = activeBranch;
  const unfinishedCount = statusCounts && countFilteredOrders("inProgress", statusCounts);
  const clockOffsetMs = useStore(clockStore, (clock) => clock.offsetMs);
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const [state, setState] = useState({});

  useEffect(() => {
    if (!isOnline || !isFocused) return undefined;
    let isCurrent = true;
    function refreshCounts() {
      countDueOrders(client, { branchId, timeZone, now: getServerTime() }).then(
        (counts) => isCurrent && setState({ branchId, counts }),
        (error) => isCurrent && setState({ branchId, error }),
      );
    }
    refreshCounts();
    const intervalId = setInterval(refreshCounts, MINUTE_MS);
    return () => {
      isCurrent = false;
      clearInterval(intervalId);
    };
  }, [client, branchId, timeZone, isOnline, isFocused, unfinishedCount, clockOffsetMs]);

  return state.branchId === branchId ? state : {};
}

/** `data` is whether `collection` holds at least `minCount` records. Enabled only for an owner. */
function useHasRecords(collection, minCount = 1) {
  const params = useHasRole(OWNER_ROLES) ? { collection, maxCount: minCount } : null;
  const result = useLiveQuery("anyRecords", queryAnyRecords, params, PINNED);
  return { ...result, data: result.data && result.data.length === minCount };
}

export function useSetupProgress() {
  return combineResults({
    services: useHasRecords("services"),
    // The owner is the first staff record.
    staff: useHasRecords("staff", 2),
    cashSession: useHasRecords("cashSessions"),
    order: useHasRecords("orders"),
  });
}

/** A field of `data` is undefined when the user's role cannot read it. */
export function useDashboard() {
  const branchId = useSession().selectedBranchId;
  const maxCount = getDashboardSessionLimit(useSelectedBranches().length);
  const sessionParams = useHasRole(CASHIER_ROLES) ? { branchId, maxCount } : null;

  return combineResults({
    hasOrders: useHasRecords("orders"),
    statusCounts: useStatusCounts(branchId),
    receivables: useReceivableTotals(branchId),
    lowStockItems: useLiveQuery("dashboardLowStock", queryDashboardLowStock, { branchId }, PINNED),
    transfers: useLiveQuery("dashboardTransfers", queryDashboardTransfers, { branchId }, PINNED),
    cashSessions: useLiveQuery("dashboardSessions", queryDashboardSessions, sessionParams, PINNED),
  });
}
