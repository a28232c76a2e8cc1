import { isDeepStrictEqual } from "node:util";
import { FieldValue } from "firebase-admin/firestore";
import { onDocumentUpdated } from "firebase-functions/v2/firestore";
import {
  createDeliveryOrderFields,
  createStatusFields,
  DELIVERY_KINDS,
  getDeliveryId,
  isDeliveryObsolete,
} from "../../../domain/deliveries/delivery.js";
import { toRecord } from "../../../domain/record.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";

/** Keeps each delivery's copy of its order current, and cancels a delivery that became obsolete. */
export const copyOrderToDeliveries = onDocumentUpdated(
  { document: "businesses/{businessId}/orders/{orderId}", retry: true },
  async ({ data: { before, after }, params: { businessId, orderId } }) => {
    if (!after.get("delivery")) return;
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
