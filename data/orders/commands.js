// domain/orders/orderInputSchemas.js defines each `input`.
import { callOperation } from "../callOperation.js";

/** Returns `{ orderId, code, totalIdr, changeIdr }`. The order's id is `input.saveId`. */
export function createOrder(client, input) {
  return callOperation(client, "orders", "createOrder", input);
}

/** Returns what createOrder does. */
export function weighOrder(client, input) {
  return callOperation(client, "orders", "weighOrder", input);
}

/** Returns `{ code, totalIdr }`. */
export function editOrder(client, input) {
  return callOperation(client, "orders", "editOrder", input);
}

/** Returns `{ code, refundDueIdr }`. */
export function cancelOrder(client, input) {
  return callOperation(client, "orders", "cancelOrder", input);
}

/** Returns `{ code }`. */
export function changeOrderCustomer(client, input) {
  return callOperation(client, "orders", "changeOrderCustomer", input);
}

/** Returns `{ code, balanceIdr }`. */
export function writeOffOrder(client, input) {
  return callOperation(client, "orders", "writeOffOrder", input);
}

/** Returns `{ code, balanceIdr }`. */
export function reverseWriteOff(client, input) {
  return callOperation(client, "orders", "reverseWriteOff", input);
}
