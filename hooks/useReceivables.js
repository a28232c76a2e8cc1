import { recordPayment, settleReceivables } from "../data/money/payments.js";
import {
  queryCustomersWithBalance,
  queryCustomerUnpaidOrders,
  queryUnpaidOrders,
} from "../data/receivables.js";
import { useLiveQuery, usePaginatedQuery } from "./useLiveData.js";
import { useMutation } from "./useMutation.js";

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

// Unlike a settlement, a single payment keeps `tenderedIdr` for the order's receipt.
function payOrders(client, { settlementId, orderIds, unpaidOrders, tender }) {
  if (orderIds.length === 1) {
    return recordPayment(client, { paymentId: settlementId, orderId: orderIds[0], ...tender });
  }
  const orders = unpaidOrders.filter(({ id }) => orderIds.includes(id));
  return settleReceivables(client, { settlementId, orders, ...tender });
}

/** Pays `orderIds` with one `tender`, at their current balances in `unpaidOrders`. */
export function usePayOrders(options) {
  return useMutation(payOrders, options);
}
