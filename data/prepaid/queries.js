import { limit, orderBy, query, where } from "firebase/firestore";
import { MAX_BRANCH_COUNT } from "../../domain/branches/branch.js";
import { MAX_PACKAGE_COUNT } from "../../domain/prepaid/catalogPackage.js";
import { queryCustomerHistory } from "../customers/queries.js";
import { getBusinessCollection, getBusinessDocument } from "../references.js";

const RECENT_PACKAGE_COUNT = 30;
const MAX_SESSION_ENTRY_COUNT = 500;

export function queryPackages(client, { archived }) {
  return query(
    getBusinessCollection(client, "packages"),
    where("archived", "==", archived),
    orderBy("priceIdr"),
    limit(MAX_PACKAGE_COUNT),
  );
}

export function getPackageReference(client, packageId) {
  return getBusinessDocument(client, "packages", packageId);
}

export function queryCustomerPackages(client, customerId) {
  return query(
    queryCustomerHistory(client, "customerPackages", customerId),
    limit(RECENT_PACKAGE_COUNT),
  );
}

export function queryPrepaidLedger(client, customerId) {
  return queryCustomerHistory(client, "prepaidLedger", customerId);
}

export function querySessionPrepaidEntries(client, sessionId) {
  return query(
    getBusinessCollection(client, "prepaidLedger"),
    where("sessionId", "==", sessionId),
    orderBy("createdAt"),
    limit(MAX_SESSION_ENTRY_COUNT),
  );
}

export function getPrepaidEntryReference(client, entryId) {
  return getBusinessDocument(client, "prepaidLedger", entryId);
}

/** `filter` is "nearlyUsed", "expiring" (up to `expiringLimitMs`) or "all". */
export function queryPrepaidCustomers(client, { filter, expiringLimitMs }) {
  const customers = getBusinessCollection(client, "customers");
  if (filter === "expiring") {
    const field = "prepaid.nextExpiresAt";
    return query(customers, where(field, "<=", new Date(expiringLimitMs)), orderBy(field));
  }
  const field = filter === "all" ? "prepaid.hasBalance" : "prepaid.hasNearlyUsedPackage";
  return query(customers, where(field, "==", true), orderBy("sortName"));
}

export function queryLiabilitySummaries(client) {
  return query(
    getBusinessCollection(client, "summaries"),
    where("kind", "==", "prepaid"),
    limit(MAX_BRANCH_COUNT),
  );
}
