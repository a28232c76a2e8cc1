import { getBusinessDocument } from "../references.js";

export function getOrderReference(client, orderId) {
  return getBusinessDocument(client, "orders", orderId);
}

export function getCustomerReference(client, customerId) {
  return getBusinessDocument(client, "customers", customerId);
}

export function getPaymentReference(client, paymentId) {
  return getBusinessDocument(client, "payments", paymentId);
}

export function getCashMovementReference(client, movementId) {
  return getBusinessDocument(client, "cashMovements", movementId);
}

/** Returns null without `sessionId`, which `runSave` reads as a missing record. */
export function getCashSessionReference(client, sessionId) {
  return sessionId ? getBusinessDocument(client, "cashSessions", sessionId) : null;
}
