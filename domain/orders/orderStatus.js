import { DomainError } from "../DomainError.js";

export const IN_PROGRESS_STATUSES = ["received", "washing", "washed", "ironing", "ironed"];
export const OPEN_STATUSES = [...IN_PROGRESS_STATUSES, "ready"];
export const ORDER_STATUSES = [...OPEN_STATUSES, "delivered", "cancelled"];

const IRONING_STATUSES = ["ironing", "ironed"];

/** Returns the statuses that `order` passes through, from received to delivered. */
export function getStatusSequence(order) {
  return [...OPEN_STATUSES, "delivered"].filter(
    (status) => order.requiresIroning || !IRONING_STATUSES.includes(status),
  );
}

/** Returns null for a delivered or cancelled order. */
export function getNextStatus(order) {
  if (!OPEN_STATUSES.includes(order.status)) return null;
  const sequence = getStatusSequence(order);
  return sequence[sequence.indexOf(order.status) + 1];
}

export function isOrderOverdue(order, now) {
  return IN_PROGRESS_STATUSES.includes(order.status) && order.dueAt < now;
}

export function assertOrderStatus(order, allowedStatuses, errorCode) {
  if (allowedStatuses.includes(order.status)) return;
  throw new DomainError(
    order.status === "cancelled" ? "order/cancelled" : errorCode,
    `status "${order.status}" of order ${order.code} is not one of ${allowedStatuses}`,
  );
}

export function assertNotCancelled(order) {
  assertOrderStatus(order, [...OPEN_STATUSES, "delivered"], "order/cancelled");
}
