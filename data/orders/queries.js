import { limit, orderBy, query, where } from "firebase/firestore";
import { FILTER_STATUSES, getOrderSort } from "../../domain/orders/orderFilter.js";
import { whereEqualUnlessNull, whereInPeriod, whereSearchToken } from "../queryConstraints.js";
import { getBusinessCollection, getBusinessDocument } from "../references.js";

const MAX_WORKER_COUNT = 100;

/**
 * "overdue", "dueToday" and "uncollected" list the oldest first and have no time bound, which would
 * go stale in a live query. The caller ends those lists with `meetsAgeThreshold`.
 */
export function queryOrders(client, { branchId, filter, date, timeZone }) {
  return query(
    getBusinessCollection(client, "orders"),
    ...whereEqualUnlessNull("branchId", branchId),
    ...(filter in FILTER_STATUSES ? [where("status", "in", FILTER_STATUSES[filter])] : []),
    ...(filter === "refundDue" ? [where("refundDueIdr", ">", 0)] : []),
    ...(date ? whereInPeriod("createdAt", date, timeZone) : []),
    orderBy(...getOrderSort({ filter, date })),
  );
}

export function queryLatestOrder(client, { branchId }) {
  return query(queryOrders(client, { branchId, filter: "all" }), limit(1));
}

export function queryWorkers(client, { branchId }) {
  return query(
    getBusinessCollection(client, "staff"),
    where("active", "==", true),
    ...whereEqualUnlessNull("branchId", branchId),
    orderBy("name"),
    limit(MAX_WORKER_COUNT),
  );
}

/** Open orders load first, because "cancelled" and "delivered" sort before every other status. */
export function queryOrdersBySearchToken(client, searchToken) {
  return query(
    getBusinessCollection(client, "orders"),
    ...whereSearchToken(searchToken),
    orderBy("status", "desc"),
    orderBy("createdAt", "desc"),
  );
}

export function getOrderReference(client, orderId) {
  return getBusinessDocument(client, "orders", orderId);
}
