import { FieldValue } from "firebase-admin/firestore";
import { createUnassignedFields, DRIVER_STATUSES } from "../../../domain/deliveries/delivery.js";
import { defineTrigger } from "../shared/defineTrigger.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";

function isActiveDriver(staffSnapshot) {
  return staffSnapshot.get("active") && staffSnapshot.get("role") === "driver";
}

/** Unassigns the open deliveries of a driver who leaves, is deactivated or changes role. */
export const releaseDriverDeliveries = defineTrigger(
  { eventType: "updated", document: "staff/{staffId}" },
  async ({ data: { before, after }, params: { businessId, staffId } }) => {
    if (!isActiveDriver(before) || isActiveDriver(after)) return;

    const deliveryQuery = getBusinessReference(businessId)
      .collection("deliveries")
      .where("driverId", "==", staffId)
      .where("status", "in", DRIVER_STATUSES);

    await firestore.runTransaction(async (transaction) => {
      // The event can arrive after a reactivation.
      if (isActiveDriver(await transaction.get(after.ref))) return;
      const { docs } = await transaction.get(deliveryQuery);
      const fields = createUnassignedFields(FieldValue.serverTimestamp());
      docs.forEach(({ ref }) => transaction.update(ref, fields));
    });
  },
);
