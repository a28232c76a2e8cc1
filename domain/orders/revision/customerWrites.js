import { planUpdate } from "../../writes.js";

function planReceivableChange({ customerId, branchId }, deltaIdr) {
  const increments = { balanceIdr: deltaIdr, [`branchBalancesIdr.${branchId}`]: deltaIdr };
  return planUpdate(`customers/${customerId}`, {}, increments);
}

/**
 * Replaces the previous revision's receivable with the new one's. Increments need no read, so an
 * operator, who cannot read customers, can receive a transfer.
 */
export function planCustomerWrites(_, { previousOrder, order }) {
  // The rules check a client's increments against the revision that these fields name.
  const revisionFields = { lastOrderId: order.id, lastOrderRevision: order.revision };

  return [
    planUpdate(`customers/${order.customerId}`, revisionFields),
    ...(previousOrder ? [planReceivableChange(previousOrder, -previousOrder.balanceIdr)] : []),
    planReceivableChange(order, order.balanceIdr),
  ];
}
