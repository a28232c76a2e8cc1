/** Returns `[name, params]` for a record that belongs to an order, or else to a prepaid entry. */
export function getSourceRoute({ orderId, prepaidEntryId }) {
  return orderId ? ["OrderDetail", { orderId }] : ["PrepaidReceipt", { prepaidEntryId }];
}
