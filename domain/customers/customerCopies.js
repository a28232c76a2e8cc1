import { planUpdate } from "../writes.js";

/** The fields in which each collection's records, apart from orders, name their customer. */
const COPIED_FIELDS = {
  complaints: ["customerName"],
  customerPackages: ["customerId"],
  payments: ["customerId", "customerName"],
  pointsLedger: ["customerId"],
  prepaidLedger: ["customerId", "customerName"],
  transfers: ["customerName"],
};

/** These follow their `orderId` to another customer. A trigger does the same for deliveries. */
export const ORDER_LINKED_COLLECTIONS = ["complaints", "payments", "transfers"];

/** A merge finds these by their `customerId`. */
export const CUSTOMER_LINKED_COLLECTIONS = Object.keys(COPIED_FIELDS).filter((collectionName) =>
  COPIED_FIELDS[collectionName].includes("customerId"),
);

/** Makes each record of `recordsByCollection` name `customer`. */
export function planCustomerCopyWrites(recordsByCollection, customer) {
  const values = { customerId: customer.id, customerName: customer.name };
  return Object.entries(recordsByCollection).flatMap(([collectionName, records]) => {
    const entries = COPIED_FIELDS[collectionName].map((field) => [field, values[field]]);
    return records.map(({ id }) =>
      planUpdate(`${collectionName}/${id}`, Object.fromEntries(entries)),
    );
  });
}
