import { planUpdate } from "../writes.js";
import { createOrderPrepaid, getDepositPaid } from "./orderChanges.js";
import { planTopUp } from "./planSale.js";
import { getSurplusEntryId } from "./surplus.js";

/**
 * Returns the writes that put the tender `surplus`, unless it is null, into the deposit, and show the
 * new balance on the `orders` that the save `saveId` paid. `records` is that of `planReceipt`.
 */
export function planSurplusWrites(records, { saveId, surplus, orders }, at) {
  if (!surplus) return [];
  const input = {
    saveId: getSurplusEntryId(saveId),
    branchId: orders[0].branchId,
    amountIdr: surplus.tenderedIdr,
    tenders: [surplus],
  };
  const { customer, writes } = planTopUp(records, input, at);
  const orderWrites = orders.map((order) => {
    const depositPaid = getDepositPaid(order);
    const prepaid = createOrderPrepaid({ customer, lines: order.lines, depositPaid, at });
    return planUpdate(`orders/${order.id}`, { prepaid });
  });
  return [...writes, ...orderWrites];
}
