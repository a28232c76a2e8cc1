import {
  getCashSessionReference,
  queryCashSessionHistory,
  queryOpenCashSessions,
  querySessionExpenses,
  querySessionMovements,
  querySessionPayments,
  queryStaffCashSession,
} from "../../data/cash/queries.js";
import { mergeLedgerPages } from "../../domain/cash/cashLedger.js";
import { CASHIER_ROLES } from "../../domain/roles.js";
import {
  combineResults,
  useLiveDocument,
  useLiveQuery,
  usePaginatedQuery,
} from "../useLiveData.js";
import { useHasRole, useSession } from "../useSession.js";

/** A null `branchId` is all branches. */
export function useOpenCashSessions(branchId) {
  return useLiveQuery("openCashSessions", queryOpenCashSessions, { branchId });
}

export function useCashSessionHistory({ branchId, period, timeZone }) {
  const params = { branchId, period, timeZone };
  return usePaginatedQuery("cashSessionHistory", queryCashSessionHistory, params);
}

/** Paginates a session's payments, expenses and movements as one list, newest first. */
export function useCashLedger({ id: sessionId, branchId, staffId }) {
  const params = { sessionId, branchId, staffId };
  const resultsByType = {
    payment: usePaginatedQuery("ledgerPayments", querySessionPayments, params, { pageSize: 18 }),
    expense: usePaginatedQuery("ledgerExpenses", querySessionExpenses, params, { pageSize: 5 }),
    movement: usePaginatedQuery("ledgerMovements", querySessionMovements, params, { pageSize: 5 }),
  };
  const combinedResult = combineResults(resultsByType);
  const partialResults = Object.values(resultsByType).filter(({ hasMore }) => hasMore);

  return {
    ...combinedResult,
    data: combinedResult.data && mergeLedgerPages(resultsByType),
    hasMore: partialResults.length > 0,
    loadMore: () => partialResults.forEach(({ loadMore }) => loadMore()),
  };
}

export function useCashSession(sessionId) {
  return useLiveDocument("cashSession", getCashSessionReference, sessionId);
}

/** `data` is the open session of `staffId` in any branch, or null when they have none. */
export function useStaffCashSession(staffId) {
  const result = useLiveQuery("staffCashSession", queryStaffCashSession, staffId && { staffId });
  return { ...result, data: result.data && (result.data[0] ?? null) };
}

export function useOwnCashSession() {
  const { staff } = useSession();
  return useStaffCashSession(useHasRole(CASHIER_ROLES) ? staff.id : null);
}
