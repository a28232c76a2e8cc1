import { orderBy, query, where } from "firebase/firestore";
import { getBusinessCollection, getBusinessDocument } from "../references.js";

const SORT_CONSTRAINTS = { recent: orderBy("lastActiveAt", "desc"), name: orderBy("sortName") };

/** A blank `searchToken` matches every customer. `sortOrder` is "recent" or "name". */
export function queryCustomers(client, { searchToken, sortOrder }) {
  // A deleted customer has no search tokens.
  const filter = searchToken
    ? where("searchTokens", "array-contains", searchToken)
    : where("deleted", "==", false);
  return query(getBusinessCollection(client, "customers"), filter, SORT_CONSTRAINTS[sortOrder]);
}

export function queryCustomerHistory(client, collectionName, customerId) {
  return query(
    getBusinessCollection(client, collectionName),
    where("customerId", "==", customerId),
    orderBy("createdAt", "desc"),
  );
}

export function queryCustomerOrders(client, customerId) {
  return queryCustomerHistory(client, "orders", customerId);
}

export function queryPointsLedger(client, customerId) {
  return queryCustomerHistory(client, "pointsLedger", customerId);
}

export function getCustomerReference(client, customerId) {
  return getBusinessDocument(client, "customers", customerId);
}
