import { onDocumentUpdated } from "firebase-functions/v2/firestore";
import { splitIntoChunks } from "../../../domain/collections.js";
import { createOrderCustomerFields } from "../../../domain/orders/order.js";
import { toRecord } from "../../../domain/record.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";

const CHUNK_SIZE = 200;

/** Keeps the name, phone and search tokens on a customer's orders equal to the customer's. */
export const copyCustomerToOrders = onDocumentUpdated(
  { document: "businesses/{businessId}/customers/{customerId}", retry: true },
  async ({ data: { before, after }, params }) => {
    if (before.get("name") === after.get("name") && before.get("phone") === after.get("phone"))
      return;

    const orders = await getBusinessReference(params.businessId)
      .collection("orders")
      .where("customerId", "==", params.customerId)
      .select("code")
      .get();

    for (const chunk of splitIntoChunks(orders.docs, CHUNK_SIZE)) {
      await firestore.runTransaction(async (transaction) => {
        // Events arrive out of order, so copy the current customer and not the event's.
        const customer = toRecord(await transaction.get(after.ref));
        for (const order of chunk) {
          transaction.update(order.ref, createOrderCustomerFields(order.get("code"), customer));
        }
      });
    }
  },
);
