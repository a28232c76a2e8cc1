import {
  getCashCorrectionReference,
  queryCashCorrections,
  queryLaterCorrections,
} from "../../data/cash/queries.js";
import { listCountEntries } from "../../domain/cash/cashCorrection.js";
import { listLaterCorrections } from "../../domain/cash/laterCorrections.js";
import { combineResults, useLiveDocument, useLiveQuery } from "../useLiveData.js";

/** `data` is null for a session without corrections. */
export function useCashCorrection(sessionId) {
  return useLiveDocument("cashCorrection", getCashCorrectionReference, sessionId);
}

/** Lists the corrections of the sessions that opened in `period`. */
export function useCashCorrections({ branchId, period, timeZone }) {
  return useLiveQuery("cashCorrections", queryCashCorrections, { branchId, period, timeZone });
}

function useCorrectedRecords(collection, { id: sessionId, branchId, staffId }) {
  const params = { collection, sessionId, branchId, staffId };
  return useLiveQuery("laterCorrections", queryLaterCorrections, params);
}

/** `data` is `{ countEntries, laterCorrections }`. */
export function useSessionCorrections(cashSession) {
  const result = combineResults({
    correction: useCashCorrection(cashSession.id),
    payments: useCorrectedRecords("payments", cashSession),
    expenses: useCorrectedRecords("expenses", cashSession),
    cashDrops: useCorrectedRecords("cashDrops", cashSession),
  });
  const data = result.data && {
    countEntries: listCountEntries(result.data.correction),
    laterCorrections: listLaterCorrections(result.data),
  };
  return { ...result, data };
}
