import { isDeepStrictEqual } from "node:util";
import { FieldValue } from "firebase-admin/firestore";
import {
  createDeliveryOrderFields,
  createStatusFields,
  DELIVERY_KINDS,
  getDeliveryId,
  isDeliveryObsolete,
} from "../../../domain/deliveries/delivery.js";
import { toRecord } from "../../../domain/record.js";
import { defineTrigger } from "../shared/defineTrigger.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";

function hasDelivery({ after }) {
  return Boolean(after.get("delivery"));
}

/** Keeps each delivery's copy of its order current, and cancels a delivery that became obsolete. */
export const copyOrderToDeliveries = defineTrigger(
  { eventType: "updated", document: "orders/{orderId}", isRelevant: hasDelivery },
  async ({ data: { before, after }, params: { businessId, orderId } }) => {
    const copies = [before, after].map((snapshot) => createDeliveryOrderFields(snapshot.data()));
    if (isDeepStrictEqual(...copies)) return;

    const collection = getBusinessReference(businessId).collection("deliveries");
    const references = DELIVERY_KINDS.map((kind) => collection.doc(getDeliveryId(orderId, kind)));

    await firestore.runTransaction(async (transaction) => {
      // Events arrive out of order, so copy the current order and not the event's.
      const snapshots = await transaction.getAll(after.ref, ...references);
      const [order, ...deliveries] = snapshots.map(toRecord);
      if (!order) return;
      const fields = createDeliveryOrderFields(order);
      const cancellation = createStatusFields("cancelled", FieldValue.serverTimestamp());

      for (const delivery of deliveries.filter(Boolean)) {
        transaction.update(collection.doc(delivery.id), {
          ...fields,
          ...(isDeliveryObsolete(delivery, fields.orderState) && cancellation),
        });
      }
    });
  },
);
