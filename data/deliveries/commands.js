// domain/deliveries/deliverySchemas.js defines each `input`.
import { callOperation } from "../callOperation.js";

export function createOrderDeliveries(client, input) {
  return callOperation(client, "deliveries", "createOrderDeliveries", input);
}

export function setDeliveryDestination(client, input) {
  return callOperation(client, "deliveries", "setDeliveryDestination", input);
}

export function assignDelivery(client, input) {
  return callOperation(client, "deliveries", "assignDelivery", input);
}

export function cancelDelivery(client, input) {
  return callOperation(client, "deliveries", "cancelDelivery", input);
}

export function startDelivery(client, input) {
  return callOperation(client, "deliveries", "startDelivery", input);
}

export function failDelivery(client, input) {
  return callOperation(client, "deliveries", "failDelivery", input);
}

export function completeDelivery(client, input) {
  return callOperation(client, "deliveries", "completeDelivery", input);
}

export function correctDriverCash(client, input) {
  return callOperation(client, "deliveries", "correctDriverCash", input);
}

/** Returns `{ amountIdr, shortfallIdr }`. */
export function acceptDriverCash(client, input) {
  return callOperation(client, "deliveries", "acceptDriverCash", input);
}
