import { getDeliveryId, getDeliveryOrderId } from "../../../domain/deliveries/delivery.js";
import { DomainError } from "../../../domain/DomainError.js";
import { readOrderRecords } from "../orders/readOrderRecords.js";

export function getDeliveryPaths(orderId) {
  return {
    pickup: `deliveries/${getDeliveryId(orderId, "pickup")}`,
    dropoff: `deliveries/${getDeliveryId(orderId, "dropoff")}`,
  };
}

export function assertDeliveryExists(delivery, deliveryId) {
  if (!delivery) throw new DomainError("input/invalid", `deliveryId ${deliveryId} does not exist`);
}

/**
 * Returns the order's records with its `deliveries` by kind. `input` has `orderId` or `deliveryId`.
 * The latter adds `delivery`, and a `driverId` adds `driver`.
 */
export async function readDeliveryRecords(context, input) {
  const { deliveryId, orderId = getDeliveryOrderId(deliveryId), driverId = null } = input;
  const { pickup, dropoff, ...records } = await readOrderRecords(context, orderId, {
    ...getDeliveryPaths(orderId),
    driver: driverId && `staff/${driverId}`,
  });
  const delivery = [pickup, dropoff].filter(Boolean).find(({ id }) => id === deliveryId);
  if (deliveryId) assertDeliveryExists(delivery, deliveryId);
  return { ...records, deliveries: { pickup, dropoff }, delivery };
}
