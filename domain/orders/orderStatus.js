import { DomainError } from "../DomainError.js";

export const IN_PROGRESS_STATUSES = ["received", "washing", "washed", "ironing", "ironed"];
export const OPEN_STATUSES = [...IN_PROGRESS_STATUSES, "ready"];
export const CLOSED_STATUSES = ["delivered", "cancelled"];
export const ORDER_STATUSES = [...OPEN_STATUSES, ...CLOSED_STATUSES];
export const WASHING_STATUSES = ["washing", "washed"];
export const IRONING_STATUSES = ["ironing", "ironed"];

const FORWARD_STATUSES = [...OPEN_STATUSES, "delivered"];

/** "cancelled" is outside the sequence, and counts as before every other status. */
export function isStatusAfter(status, otherStatus) {
  return FORWARD_STATUSES.indexOf(status) > FORWARD_STATUSES.indexOf(otherStatus);
}

/** Returns the statuses that `order`'s lines require, from received to delivered. */
export function getStatusSequence({ requiresWashing, requiresIroning }) {
  return [
    "received",
    ...(requiresWashing ? WASHING_STATUSES : []),
    ...(requiresIroning ? IRONING_STATUSES : []),
    "ready",
    "delivered",
  ];
}

/**
 * Returns the first required status after the current one, which an edit may have made optional.
 * Returns null for a delivered or cancelled order.
 */
export function getNextStatus(order) {
  if (!OPEN_STATUSES.includes(order.status)) return null;
  return getStatusSequence(order).find((status) => isStatusAfter(status, order.status));
}

/** An order in progress moves to its next status, or straight to ready. */
export function canAdvanceTo(order, status) {
  return (
    IN_PROGRESS_STATUSES.includes(order.status) && [getNextStatus(order), "ready"].includes(status)
  );
}

export function canJumpToReady(order) {
  return canAdvanceTo(order, "ready") && getNextStatus(order) !== "ready";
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
  assertOrderStatus(order, FORWARD_STATUSES, "order/cancelled");
}

export function assertWeighed({ code, isUnweighed }) {
  if (isUnweighed) throw new DomainError("order/unweighed", `order ${code} is not weighed`);
}
