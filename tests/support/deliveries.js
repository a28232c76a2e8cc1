// Fixtures that go through the app's own commands.
import {
  acceptDriverCash,
  assignDelivery,
  completeDelivery,
  createOrderDeliveries,
  startDelivery,
} from "../../data/deliveries/commands.js";
import { createOrder } from "../../data/orders/commands.js";
import { getDeliveryId } from "../../domain/deliveries/delivery.js";
import { createId } from "./clients.js";
import { addOrder, advanceToStatus, createOrderInput } from "./trading.js";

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
  if (driver) await assignDelivery(client, { deliveryId, driverId: driver.userId });
  return { orderId, deliveryId, kind };
}

export async function finishDelivery(driver, deliveryId, collectedIdr = 0) {
  await startDelivery(driver, { deliveryId });
  await completeDelivery(driver, { saveId: createId(), deliveryId, collectedIdr });
}

/** Accepts Rp24.500 in full by default. */
export function acceptCash(client, { expectedHeldIdr = 24500, ...fields }) {
  return acceptDriverCash(client, {
    saveId: createId(),
    expectedHeldIdr,
    receivedIdr: expectedHeldIdr,
    ...fields,
  });
}

/** Returns the id of an unweighed order in Tebet. `fields` need `customerId`. */
export async function addUnweighedOrder(client, fields) {
  const input = createOrderInput({ isUnweighed: true, lines: [], expectedTotalIdr: 0, ...fields });
  return (await createOrder(client, input)).orderId;
}
