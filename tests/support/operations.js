// Fixtures that go through the app's own transactions.
import {
  assignDelivery,
  createOrderDeliveries,
  setDeliveryStatus,
} from "../../data/deliveries/deliveries.js";
import { saveMachine } from "../../data/equipment/machines.js";
import { saveStockItem } from "../../data/equipment/stock.js";
import { getDeliveryId } from "../../domain/deliveries/delivery.js";
import { TEBET } from "./business.js";
import { createId } from "./clients.js";
import { addOrder, advanceToStatus } from "./trading.js";

export const ADDRESS = "Jl. Tebet Barat No. 7";
/** 500 m south of Tebet. */
export const DISTANT_COORDINATES = { lat: -6.2307, lng: 106.8543 };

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

/** Returns the id of a new item: 10 litres of detergent in Tebet, low at 3, by default. */
export async function addStockItem(client, fields) {
  const itemId = createId();
  const defaults = { branchId: TEBET.id, name: "Deterjen", unit: "liter", qty: 10, lowAt: 3 };
  await saveStockItem(client, { itemId, ...defaults, ...fields });
  return itemId;
}

export async function addMachine(client, fields) {
  const machineId = createId();
  await saveMachine(client, {
    machineId,
    branchId: TEBET.id,
    name: "Mesin 1",
    kind: "washer",
    ...fields,
  });
  return machineId;
}
