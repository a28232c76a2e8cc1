// Fixtures that go through the app's own transactions.
import {
  assignDelivery,
  createOrderDeliveries,
  setDeliveryStatus,
} from "../../data/deliveries/deliveries.js";
import { getDeliveryId } from "../../domain/deliveries/delivery.js";
import { addOrder, advanceToStatus } from "./trading.js";

export const ADDRESS = "Jl. Tebet Barat No. 7";

/** Saves an order with one delivery, assigned to the client `driver` when given. */
export async function addDelivery(
  client,
  { kind = "pickup", orderStatus = "received", driver, customerId } = {},
) {
  const { orderId } = await addOrder(client, { customerId });
  const deliveryId = getDeliveryId(orderId, kind);
  await advanceToStatus(client, orderId, orderStatus);
  await createOrderDeliveries(client, {
    orderId,
    request: { pickup: false, dropoff: false, [kind]: true, address: ADDRESS },
  });
  if (driver) await assignDelivery(client, { deliveryId, driver: driver.staff });
  return { orderId, deliveryId, kind };
}

export async function completeDelivery(driver, deliveryId) {
  await setDeliveryStatus(driver, { deliveryId, status: "en_route" });
  await setDeliveryStatus(driver, { deliveryId, status: "done" });
}
