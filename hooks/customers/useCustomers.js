import {
  queryCustomerOrders,
  queryCustomers,
  queryPointsLedger,
} from "../../data/customers/queries.js";
import { toSearchToken } from "../../domain/search.js";
import { useDebouncedValue } from "../useDebouncedValue.js";
import { usePaginatedQuery } from "../useLiveData.js";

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
