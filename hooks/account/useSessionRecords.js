import { useEffect } from "react";
import {
  getBusinessReference,
  getOwnStaffReference,
  getUserReference,
  queryBranches,
} from "../../data/account/session.js";
import { clearOfflineCache } from "../../utils/offlineCache.js";
import { combineResults, PINNED, useLiveDocument, useLiveQuery } from "../useLiveData.js";

function useCacheErasure(hasLostAccess) {
  useEffect(() => {
    if (hasLostAccess) clearOfflineCache();
  }, [hasLostAccess]);
}

export function useUserRecord() {
  const result = useLiveDocument("user", getUserReference, undefined, PINNED);
  useCacheErasure(result.data !== undefined && !result.data?.businessId);
  return result;
}

export function useOwnStaff() {
  const result = useLiveDocument("ownStaff", getOwnStaffReference, undefined, PINNED);
  useCacheErasure(result.data !== undefined && !result.data?.active);
  return result;
}

export function useBusinessRecords() {
  return combineResults({
    business: useLiveDocument("business", getBusinessReference, undefined, PINNED),
    branches: useLiveQuery("branches", queryBranches, undefined, PINNED),
  });
}
