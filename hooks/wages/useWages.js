import {
  getPayslipReference,
  getPieceRatesReference,
  getWageAccountReference,
  queryMonthPayslips,
  queryOwnPayslips,
  queryWorkDays,
} from "../../data/wages/queries.js";
import { getBusinessMonth } from "../../domain/businessDate.js";
import { listWorkRows } from "../../domain/wages/workLog.js";
import { useLiveDocument, useLiveQuery, usePaginatedQuery } from "../useLiveData.js";
import { useNow } from "../useNow.js";
import { useSession } from "../useSession.js";

export function useCurrentMonth() {
  return getBusinessMonth(useNow(), useSession().activeBranch.timeZone);
}

/** `data` maps work items to rates, and is empty until the first is set. */
export function usePieceRates() {
  const result = useLiveDocument("pieceRates", getPieceRatesReference);
  return { ...result, data: result.data === null ? {} : result.data?.ratesIdr };
}

export function useWageAccount(staffId) {
  return useLiveDocument("wageAccount", getWageAccountReference, staffId);
}

export function usePayslip(payslipId) {
  return useLiveDocument("payslip", getPayslipReference, payslipId);
}

export function useMonthPayslips(month) {
  // The offline cache truncates long lists, which would make the total wrong.
  return useLiveQuery("monthPayslips", queryMonthPayslips, { month }, { cache: "none" });
}

export function useOwnPayslips() {
  return usePaginatedQuery("ownPayslips", queryOwnPayslips);
}

export function useWorkRows(staffId, month) {
  const result = useLiveQuery("workDays", queryWorkDays, { staffId, month });
  return { ...result, data: result.data && listWorkRows(result.data) };
}
