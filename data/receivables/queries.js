import { FieldPath, limit, orderBy, query, where } from "firebase/firestore";
import { MAX_UNPAID_ORDER_COUNT } from "../../domain/receivables/receivables.js";
import { whereEqualUnlessNull } from "../queryConstraints.js";
import { getBusinessCollection } from "../references.js";

export function queryCustomersWithBalance(client, { branchId }) {
  // A composite index cannot name a branch id, so the query constrains only this field.
  const balanceField =
    branchId === null ? "balanceIdr" : new FieldPath("branchBalancesIdr", branchId);
  return query(
    getBusinessCollection(client, "customers"),
    where(balanceField, ">", 0),
    orderBy(balanceField, "desc"),
  );
}

export function queryUnpaidOrders(client, { branchId }) {
  return query(
    getBusinessCollection(client, "orders"),
    ...whereEqualUnlessNull("branchId", branchId),
    where("hasBalance", "==", true),
    orderBy("createdAt"),
  );
}

export function queryCustomerUnpaidOrders(client, customerId) {
  return query(
    queryUnpaidOrders(client, { branchId: null }),
    where("customerId", "==", customerId),
    limit(MAX_UNPAID_ORDER_COUNT),
  );
}
