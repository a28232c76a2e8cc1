import { useEffect } from "react";
import {
  getBusinessReference,
  getOwnStaffReference,
  getUserReference,
  queryBranches,
} from "../data/session.js";
import { clearOfflineCache } from "../utils/offlineCache.js";
import { combineResults, useLiveDocument, useLiveQuery } from "./useLiveData.js";

// The app cannot start offline without these records, so the cache never evicts them.
const PINNED = { cache: "pinned" };

export function useUserRecord() {
  return useLiveDocument("user", getUserReference, undefined, PINNED);
}

/** Subscribes to the user's Staff record, and erases the offline cache when access ends. */
export function useOwnStaff() {
  const result = useLiveDocument("ownStaff", getOwnStaffReference, undefined, PINNED);
  const hasLostAccess = result.data !== undefined && !result.data?.active;

  useEffect(() => {
    if (hasLostAccess) clearOfflineCache();
  }, [hasLostAccess]);

  return result;
}

export function useBusinessRecords() {
  return combineResults({
    business: useLiveDocument("business", getBusinessReference, undefined, PINNED),
    branches: useLiveQuery("branches", queryBranches, undefined, PINNED),
  });
}
