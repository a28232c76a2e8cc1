import {
  getCashDropReference,
  queryCashDrops,
  queryCashRemainders,
  queryPendingDrops,
} from "../../data/cash/dropQueries.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { useLiveDocument, useLiveQuery, usePaginatedQuery } from "../useLiveData.js";
import { useHasRole, useSession } from "../useSession.js";

export function useCashDrop(dropId) {
  return useLiveDocument("cashDrop", getCashDropReference, dropId);
}

export function useCashDrops({ branchId, period, timeZone }) {
  return usePaginatedQuery("cashDrops", queryCashDrops, { branchId, period, timeZone });
}

/** Lists the newest `maxCount` pending drops of the selected branches, for an owner only. */
export function usePendingDrops(maxCount) {
  const branchId = useSession().selectedBranchId;
  const params = useHasRole(OWNER_ROLES) ? { branchId, maxCount } : null;
  return useLiveQuery("pendingDrops", queryPendingDrops, params);
}

export function useCashRemainders(branchId) {
  return useLiveQuery("cashRemainders", queryCashRemainders, { branchId }, { cache: "none" });
}
