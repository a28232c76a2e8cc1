import {
  queryCustomersWithBalance,
  queryCustomerUnpaidOrders,
  queryUnpaidOrders,
} from "../../data/receivables/queries.js";
import { useLiveQuery, usePaginatedQuery } from "../useLiveData.js";

/** Largest balance first. A null `branchId` is all branches. */
export function useCustomersWithBalance(branchId) {
  return usePaginatedQuery("customersWithBalance", queryCustomersWithBalance, { branchId });
}

/** Oldest first. A null `branchId` is all branches. */
export function useUnpaidOrders(branchId) {
  return usePaginatedQuery("unpaidOrders", queryUnpaidOrders, { branchId });
}

/** Oldest first, in all branches. */
export function useCustomerUnpaidOrders(customerId) {
  return useLiveQuery("customerUnpaidOrders", queryCustomerUnpaidOrders, customerId);
}
