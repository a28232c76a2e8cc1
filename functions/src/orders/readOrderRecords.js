import { DomainError } from "../../../domain/DomainError.js";
import { listPackageUses } from "../../../domain/prepaid/packageUse.js";
import { BUSINESS_PATH } from "../../../domain/writes.js";
import { readCustomerPackages } from "../prepaid/readPrepaidRecords.js";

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

/**
 * Returns `{ business, staff, order, customer, customerPackages }` and the records of `otherPaths`.
 * The packages include those of `otherPaths.newCustomer`, and those that `packageUses` name.
 */
export async function readOrderRecords(context, orderId, otherPaths, packageUses = []) {
  const { orders, customers, ...records } = await readRecordsOfOrders(
    context,
    [orderId],
    otherPaths,
  );
  const customerPackages = await readCustomerPackages(
    context.read,
    [...customers, records.newCustomer].filter(Boolean),
    [...listPackageUses(orders[0].lines), ...packageUses],
  );
  return { ...records, order: orders[0], customer: customers[0], customerPackages };
}
