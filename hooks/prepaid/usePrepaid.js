import {
  getPackageReference,
  getPrepaidEntryReference,
  queryCustomerPackages,
  queryLiabilitySummaries,
  queryPackages,
  queryPrepaidCustomers,
  queryPrepaidLedger,
  querySessionPrepaidEntries,
} from "../../data/prepaid/queries.js";
import { getBusinessDate, getPeriodRange } from "../../domain/businessDate.js";
import { getExpiringLimit } from "../../domain/prepaid/customerPackage.js";
import { listLiabilities } from "../../domain/prepaid/report.js";
import { useLiveDocument, useLiveQuery, usePaginatedQuery } from "../useLiveData.js";
import { useSession } from "../useSession.js";

export function usePackages({ archived = false } = {}) {
  return useLiveQuery("packages", queryPackages, { archived });
}

/** Disabled for a null `packageId`. */
export function usePackage(packageId) {
  return useLiveDocument("package", getPackageReference, packageId);
}

/** The customer's latest packages in any state. Disabled for a null `customerId`. */
export function useCustomerPackages(customerId) {
  return useLiveQuery("customerPackages", queryCustomerPackages, customerId);
}

export function usePrepaidLedger(customerId) {
  return usePaginatedQuery("prepaidLedger", queryPrepaidLedger, customerId);
}

export function useSessionPrepaidEntries(sessionId) {
  const params = useSession().business.hasPrepaid ? sessionId : null;
  return useLiveQuery("sessionPrepaidEntries", querySessionPrepaidEntries, params);
}

export function usePrepaidEntry(entryId) {
  return useLiveDocument("prepaidEntry", getPrepaidEntryReference, entryId);
}

export function usePrepaidCustomers(filter, now) {
  // Packages expire at midnight, which reaches WIB last, so the query changes once a day.
  const limitDate = getBusinessDate(getExpiringLimit(now), "WIB");
  const expiringLimitMs = getPeriodRange(limitDate, "WIB").start.getTime();
  const params = filter === "expiring" ? { filter, expiringLimitMs } : { filter };
  return usePaginatedQuery("prepaidCustomers", queryPrepaidCustomers, params);
}

/** `data` is the result of `listLiabilities`. Disabled except for an owner who uses the feature. */
export function useLiabilities() {
  const { business, staff } = useSession();
  const params = business.hasPrepaid && staff.role === "owner" ? {} : null;
  const result = useLiveQuery("prepaidLiabilities", queryLiabilitySummaries, params);
  return { ...result, data: result.data && listLiabilities(result.data) };
}
