import { onDocumentUpdated } from "firebase-functions/v2/firestore";
import { toRecord } from "../../../domain/record.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";

/** Marks a ready order delivered, in the driver's name, when its drop-off is done. */
export const markOrderDelivered = onDocumentUpdated(
  { document: "businesses/{businessId}/deliveries/{deliveryId}", retry: true },
  async ({ data: { before, after }, params }) => {
    const { kind, status, orderId, driverId, driverName, statusChangedAt } = after.data();
    if (kind !== "dropoff" || status !== "done" || before.get("status") === "done") return;

    const reference = getBusinessReference(params.businessId).collection("orders").doc(orderId);
    await firestore.runTransaction(async (transaction) => {
      const order = toRecord(await transaction.get(reference));
      if (order?.status !== "ready" || order.transferId !== null) return;
      transaction.update(reference, {
        status: "delivered",
        "timeline.delivered": { staffId: driverId, staffName: driverName, at: statusChangedAt },
      });
    });
  },
);
