import { toRecord } from "../../../domain/record.js";
import { defineTrigger } from "../shared/defineTrigger.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";

function isDropoffCompletion({ before, after }) {
  return (
    after.get("kind") === "dropoff" &&
    after.get("status") === "done" &&
    before.get("status") !== "done"
  );
}

/** Marks a ready order delivered, in the driver's name, when its drop-off is done. */
export const markOrderDelivered = defineTrigger(
  { eventType: "updated", document: "deliveries/{deliveryId}", isRelevant: isDropoffCompletion },
  async ({ data: { after }, params }) => {
    const { orderId, driverId, driverName, statusChangedAt } = after.data();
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
