import { endAttempt } from "../../../domain/deliveries/attempts.js";
import {
  createUnassignedFields,
  DRIVER_STATUSES,
  isActiveDriver,
} from "../../../domain/deliveries/delivery.js";
import { toRecord } from "../../../domain/record.js";
import { defineTrigger } from "../shared/defineTrigger.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";

function removesDriver({ before, after }) {
  return isActiveDriver(before.data()) && !isActiveDriver(after.data());
}

/** Unassigns the open deliveries of a driver who leaves, is deactivated or changes role. */
export const releaseDriverDeliveries = defineTrigger(
  { eventType: "updated", document: "staff/{staffId}", isRelevant: removesDriver },
  async ({ data: { after }, params: { businessId, staffId } }) => {
    const deliveryQuery = getBusinessReference(businessId)
      .collection("deliveries")
      .where("driverId", "==", staffId)
      .where("status", "in", DRIVER_STATUSES);

    await firestore.runTransaction(async (transaction) => {
      // The event can arrive after a reactivation.
      if (isActiveDriver(toRecord(await transaction.get(after.ref)))) return;
      const { docs } = await transaction.get(deliveryQuery);
      const at = new Date();
      for (const snapshot of docs) {
        transaction.update(snapshot.ref, {
          ...endAttempt(toRecord(snapshot), { outcome: "released", at }),
          ...createUnassignedFields(at),
        });
      }
    });
  },
);
