import { isDeepStrictEqual } from "node:util";
import { createDeliveryOrderFields } from "../../../domain/deliveries/delivery.js";
import { planDeliveryWrites } from "../../../domain/deliveries/planDeliveryWrites.js";
import { commitOptimistically } from "../shared/commitOptimistically.js";
import { defineTrigger } from "../shared/defineTrigger.js";
import { getDeliveryPaths } from "./readDeliveryRecords.js";

function changesDeliveryCopy({ before, after }) {
  if (!after.get("delivery")) return false;
  const copies = [before, after].map((snapshot) => createDeliveryOrderFields(snapshot.data()));
  return !isDeepStrictEqual(...copies);
}

/** Keeps each delivery's copy of its order current, and cancels the open ones of a closed order. */
export const copyOrderToDeliveries = defineTrigger(
  { eventType: "updated", document: "orders/{orderId}", isRelevant: changesDeliveryCopy },
  ({ params: { businessId, orderId } }) =>
    commitOptimistically(businessId, async (read) => {
      // Events arrive out of order, so copy the current order and not the event's.
      const { order, ...deliveries } = await read({
        order: `orders/${orderId}`,
        ...getDeliveryPaths(orderId),
      });
      return { writes: order ? planDeliveryWrites({ order, deliveries }, {}, new Date()) : [] };
    }),
);
