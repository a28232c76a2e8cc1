import {
  getCustomerReference,
  queryCustomerOrders,
  queryCustomers,
  queryPointsLedger,
} from "../../data/customers/queries.js";
import { CASHIER_ROLES } from "../../domain/roles.js";
import { useLiveDocument, usePaginatedQuery } from "../useLiveData.js";
import { useSearchQuery } from "../useSearchQuery.js";
import { useHasRole } from "../useSession.js";

/** Debounces `text`, a name or phone fragment. Blank text matches every customer. */
export function useCustomerSearch(text, sortOrder = "recent") {
  return useSearchQuery("customers", queryCustomers, text, (searchToken) => ({
    searchToken,
    sortOrder,
  }));
}

export function useCustomerOrders(customerId) {
  return usePaginatedQuery("customerOrders", queryCustomerOrders, customerId);
}

export function usePointsLedger(customerId) {
  return usePaginatedQuery("pointsLedger", queryPointsLedger, customerId);
}

/** Disabled for roles that cannot read customers. */
export function useCustomer(customerId) {
  return useLiveDocument(
    "customer",
    getCustomerReference,
    useHasRole(CASHIER_ROLES) ? customerId : null,
  );
}
