import { orderBy, query, where } from "firebase/firestore";
import { FILTER_STATUSES } from "../../domain/orders/orderFilter.js";
import { IN_PROGRESS_STATUSES } from "../../domain/orders/orderStatus.js";
import { whereEqualUnlessNull, whereInPeriod } from "../queryConstraints.js";
import { getBusinessCollection, getBusinessDocument } from "../references.js";

function createFilterConstraints({ filter, date, timeZone }) {
  switch (filter) {
    case "overdue":
      return [where("status", "in", IN_PROGRESS_STATUSES), orderBy("dueAt")];
    case "uncollected":
      return [where("status", "==", "ready"), orderBy("timeline.ready.at")];
    case "refundDue":
      return [where("refundDueIdr", ">", 0), orderBy("refundDueIdr", "desc")];
    default:
      return [
        ...(filter === "all" ? [] : [where("status", "in", FILTER_STATUSES[filter])]),
        ...(date ? whereInPeriod("createdAt", date, timeZone) : []),
        orderBy("createdAt", "desc"),
      ];
  }
}

/**
 * "overdue" and "uncollected" list the oldest first and have no time bound, which would go stale
 * in a live query. The caller ends those lists with `meetsAgeThreshold`.
 */
export function queryOrders(client, { branchId, ...filters }) {
  return query(
    getBusinessCollection(client, "orders"),
    ...whereEqualUnlessNull("branchId", branchId),
    ...createFilterConstraints(filters),
  );
}

export function queryOrdersBySearchToken(client, searchToken) {
  return query(
    getBusinessCollection(client, "orders"),
    where("searchTokens", "array-contains", searchToken),
    orderBy("createdAt", "desc"),
  );
}

export function getOrderReference(client, orderId) {
  return getBusinessDocument(client, "orders", orderId);
}
