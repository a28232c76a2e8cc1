// Sequences of idempotent transactions. Repeating a call after a failure resumes it.
import { DomainError } from "../../domain/DomainError.js";
import { getNextStatus } from "../../domain/orders/orderStatus.js";
import { addOrderPhoto, advanceOrder, handOverOrder } from "./orderUpdates.js";

/** Takes the step that the user saw on `order`, unless the stored order no longer allows it. */
export function advanceOrHandOverOrder(client, order, options = {}) {
  const { id: orderId, status: expectedStatus } = order;
  const { targetStatus = getNextStatus(order), workerIds, confirmedWarnings } = options;
  return expectedStatus === "ready"
    ? handOverOrder(client, { orderId, confirmedWarnings })
    : advanceOrder(client, { orderId, expectedStatus, targetStatus, workerIds });
}

async function advanceSelectedOrder(client, order, { isHandover, ...options }) {
  if (order.status === "ready" && !isHandover) {
    throw new DomainError(
      "order/handover-unconfirmed",
      `order ${order.code} is ready, in a batch with other statuses`,
    );
  }
  const { status, didAdvance } = await advanceOrHandOverOrder(client, order, options);
  if (!didAdvance) {
    throw new DomainError(
      "order/status-changed",
      `order ${order.code} has status ${status}, not expectedStatus ${order.status}`,
    );
  }
  return status;
}

/**
 * Advances each of `orders` independently, and returns `{ order, status }` or `{ order, error }` for
 * each. Only a batch of ready orders hands any over, and then none that has a warning.
 */
export async function advanceOrders(client, { orders, targetStatus, workerIds }) {
  const isHandover = orders.every(({ status }) => status === "ready");
  const results = await Promise.allSettled(
    orders.map((order) =>
      advanceSelectedOrder(client, order, { isHandover, targetStatus, workerIds }),
    ),
  );
  return results.map(({ value, reason }, index) => ({
    order: orders[index],
    status: value,
    error: reason,
  }));
}

export async function addOrderPhotos(client, { orderId, photos }) {
  // Each transaction updates the same order, so parallel ones would conflict.
  for (const photo of photos) await addOrderPhoto(client, { orderId, photo });
}
