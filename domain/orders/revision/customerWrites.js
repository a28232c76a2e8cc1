import { planUpdate } from "../../writes.js";

/** Adds `order`'s share of its customer's totals, or subtracts it when `sign` is -1. */
export function planTotalsChange(order, sign) {
  const saleSign = order.status === "cancelled" || order.isOpeningDebt ? 0 : sign;
  const increments = {
    balanceIdr: sign * order.balanceIdr,
    [`branchBalancesIdr.${order.branchId}`]: sign * order.balanceIdr,
    orderCount: saleSign,
    totalSpendIdr: saleSign * order.totalIdr,
  };
  return planUpdate(`customers/${order.customerId}`, {}, increments);
}

/**
 * Replaces the previous revision's share of the customer's totals with the new one's. Increments
 * need no read, so an operator, who cannot read customers, can receive a transfer.
 */
export function planCustomerWrites(_, { previousOrder, order }) {
  // The rules check a client's increments against the revision that these fields name.
  const revisionFields = { lastOrderId: order.id, lastOrderRevision: order.revision };

  return [
    planUpdate(`customers/${order.customerId}`, revisionFields),
    ...(previousOrder ? [planTotalsChange(previousOrder, -1)] : []),
    planTotalsChange(order, 1),
  ];
}
