import { queryLaterCorrections } from "../../data/cash/queries.js";
import { listLaterCorrections } from "../../domain/cash/laterCorrections.js";
import { combineResults, useLiveQuery } from "../useLiveData.js";

function useCorrectedRecords(collection, { id: sessionId, branchId, staffId }) {
  const params = { collection, sessionId, branchId, staffId };
  return useLiveQuery("laterCorrections", queryLaterCorrections, params);
}

export function useLaterCorrections(cashSession) {
  const result = combineResults({
    payments: useCorrectedRecords("payments", cashSession),
    expenses: useCorrectedRecords("expenses", cashSession),
    cashDrops: useCorrectedRecords("cashDrops", cashSession),
  });
  return { ...result, data: result.data && listLaterCorrections(result.data) };
}
