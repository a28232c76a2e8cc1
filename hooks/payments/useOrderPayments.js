import { queryOrderPayments } from "../../data/payments/queries.js";
import { CASHIER_ROLES } from "../../domain/roles.js";
import { useLiveQuery } from "../useLiveData.js";
import { useHasRole } from "../useSession.js";

/** Disabled for roles that cannot read payments. */
export function useOrderPayments(orderId) {
  return useLiveQuery(
    "orderPayments",
    queryOrderPayments,
    useHasRole(CASHIER_ROLES) ? orderId : null,
  );
}
