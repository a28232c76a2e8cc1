import { queryCustomerOrders, queryCustomers, queryPointsLedger } from "../data/customers.js";
import { createCustomer, deleteCustomer, updateCustomer } from "../data/money/customers.js";
import { toSearchToken } from "../domain/search.js";
import { useDebouncedValue } from "./useDebouncedValue.js";
import { usePaginatedQuery } from "./useLiveData.js";
import { useMutation } from "./useMutation.js";

/** Debounces `text`, a name or phone fragment. Blank text matches every customer. */
export function useCustomerSearch(text, sortOrder = "recent") {
  const searchToken = useDebouncedValue(toSearchToken(text));
  return usePaginatedQuery("customers", queryCustomers, { searchToken, sortOrder });
}

export function useCustomerOrders(customerId) {
  return usePaginatedQuery("customerOrders", queryCustomerOrders, customerId);
}

export function usePointsLedger(customerId) {
  return usePaginatedQuery("pointsLedger", queryPointsLedger, customerId);
}

export function useCreateCustomer(options) {
  return useMutation(createCustomer, options);
}

export function useUpdateCustomer(options) {
  return useMutation(updateCustomer, options);
}

export function useDeleteCustomer(options) {
  return useMutation(deleteCustomer, options);
}
