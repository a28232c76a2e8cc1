// Live records that several areas read. A null id disables the subscription.
import {
  getCashSessionReference,
  getCustomerReference,
  getOrderReference,
} from "../data/money/references.js";
import { queryOrderPayments, queryOwnOpenCashSession } from "../data/payments/queries.js";
import { CASHIER_ROLES } from "../domain/roles.js";
import { useLiveDocument, useLiveQuery } from "./useLiveData.js";
import { useHasRole } from "./useSession.js";

export function useOrder(orderId) {
  return useLiveDocument("order", getOrderReference, orderId);
}

/** Disabled for roles that cannot read payments. */
export function useOrderPayments(orderId) {
  return useLiveQuery(
    "orderPayments",
    queryOrderPayments,
    useHasRole(CASHIER_ROLES) ? orderId : null,
  );
}

/** Disabled for roles that cannot read customers. */
export function useCustomer(customerId) {
  return useLiveDocument(
    "customer",
    getCustomerReference,
    useHasRole(CASHIER_ROLES) ? customerId : null,
  );
}

export function useCashSession(sessionId) {
  return useLiveDocument("cashSession", getCashSessionReference, sessionId);
}

/** `data` is the user's open session in any branch, or null when they have none. */
export function useOwnCashSession() {
  const result = useLiveQuery(
    "ownCashSession",
    queryOwnOpenCashSession,
    useHasRole(CASHIER_ROLES) ? {} : null,
  );
  return { ...result, data: result.data && (result.data[0] ?? null) };
}
