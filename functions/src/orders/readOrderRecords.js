import { DomainError } from "../../../domain/DomainError.js";
import { BUSINESS_PATH } from "../shared/commitOptimistically.js";

/** Returns `{ business, staff, orders, customers }` and the records of `otherPaths`. */
export async function readRecordsOfOrders({ staff, read }, orderIds, otherPaths) {
  const records = await read({
    ...otherPaths,
    business: BUSINESS_PATH,
    orders: orderIds.map((orderId) => `orders/${orderId}`),
  });
  const missingId = orderIds.find((_, index) => !records.orders[index]);
  if (missingId) throw new DomainError("order/not-found", `orderId ${missingId} does not exist`);

  const { customers } = await read({
    customers: records.orders.map(({ customerId }) => `customers/${customerId}`),
  });
  return { ...records, staff, customers };
}

/** Returns `{ business, staff, order, customer }` and the records of `otherPaths`. */
export async function readOrderRecords(context, orderId, otherPaths) {
  const { orders, customers, ...records } = await readRecordsOfOrders(
    context,
    [orderId],
    otherPaths,
  );
  return { ...records, order: orders[0], customer: customers[0] };
}
