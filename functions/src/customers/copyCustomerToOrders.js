import { splitIntoChunks } from "../../../domain/collections.js";
import { createOrderCustomerFields } from "../../../domain/orders/order.js";
import { toRecord } from "../../../domain/record.js";
import { defineTrigger } from "../shared/defineTrigger.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";

// Firestore's limit for an "in" filter.
const CHUNK_SIZE = 30;

function changesContact({ before, after }) {
  return ["name", "phone"].some((field) => before.get(field) !== after.get(field));
}

/** Keeps the copies of a customer's name and phone current, on their orders and complaints. */
export const copyCustomerToOrders = defineTrigger(
  { eventType: "updated", document: "customers/{customerId}", isRelevant: changesContact },
  async ({ data: { after }, params }) => {
    const business = getBusinessReference(params.businessId);
    const orders = await business
      .collection("orders")
      .where("customerId", "==", params.customerId)
      .select()
      .get();

    for (const chunk of splitIntoChunks(orders.docs, CHUNK_SIZE)) {
      await firestore.runTransaction(async (transaction) => {
        // Events arrive out of order, so copy the current customer and not the event's.
        const references = chunk.map(({ ref }) => ref);
        const [snapshot, ...currentOrders] = await transaction.getAll(after.ref, ...references);
        const customer = toRecord(snapshot);
        const orderIds = chunk.map(({ id }) => id);
        const complaints = await transaction.get(
          business.collection("complaints").where("orderId", "in", orderIds),
        );
        for (const order of currentOrders) {
          // An order can move to another customer after the query.
          if (order.get("customerId") !== customer.id) continue;
          transaction.update(order.ref, createOrderCustomerFields(order.get("code"), customer));
          complaints.docs
            .filter((complaint) => complaint.get("orderId") === order.id)
            .forEach(({ ref }) => transaction.update(ref, { customerName: customer.name }));
        }
      });
    }
  },
);
