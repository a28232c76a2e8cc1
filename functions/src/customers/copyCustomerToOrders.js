import { splitIntoChunks } from "../../../domain/collections.js";
import { createOrderCustomerFields } from "../../../domain/orders/order.js";
import { toRecord } from "../../../domain/record.js";
import { defineTrigger } from "../shared/defineTrigger.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";

const CHUNK_SIZE = 200;

function changesContact({ before, after }) {
  return ["name", "phone"].some((field) => before.get(field) !== after.get(field));
}

/** Keeps the name, phone and search tokens on a customer's orders equal to the customer's. */
export const copyCustomerToOrders = defineTrigger(
  { eventType: "updated", document: "customers/{customerId}", isRelevant: changesContact },
  async ({ data: { after }, params }) => {
    const orders = await getBusinessReference(params.businessId)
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
        for (const order of currentOrders) {
          // An order can move to another customer after the query.
          if (order.get("customerId") !== customer.id) continue;
          transaction.update(order.ref, createOrderCustomerFields(order.get("code"), customer));
        }
      });
    }
  },
);
