import { CLOSED_STATUSES } from "../orders/orderStatus.js";
import { planCreate, planUpdate } from "../writes.js";
import { endAttempt } from "./attempts.js";
import {
  createDeliveryOrderFields,
  createStatusFields,
  DELIVERY_KINDS,
  getDeliveryId,
  isDeliveryOpen,
} from "./delivery.js";

export function createCancellationFields(delivery, at) {
  return {
    ...endAttempt(delivery, { outcome: "cancelled", at }),
    ...createStatusFields("cancelled", at),
  };
}

/**
 * Applies `changes` to `deliveries`, and makes them and `order` agree: each copies the order, a closed
 * order cancels those that are open, and the order's flags follow. Both objects are keyed by kind.
 * The plan updates every one of these documents, so a concurrent change to any of them is a conflict.
 */
export function planDeliveryWrites({ order, deliveries }, changes, at) {
  const isOrderClosed = CLOSED_STATUSES.includes(order.status);
  const plans = DELIVERY_KINDS.filter((kind) => deliveries[kind] ?? changes[kind]).map((kind) => {
    const changedDelivery = { ...deliveries[kind], ...changes[kind] };
    const isObsolete = isOrderClosed && isDeliveryOpen(changedDelivery);
    const fields = {
      ...changes[kind],
      ...createDeliveryOrderFields(order),
      ...(isObsolete && createCancellationFields(changedDelivery, at)),
    };
    const planWrite = deliveries[kind] ? planUpdate : planCreate;
    return {
      delivery: { ...changedDelivery, ...fields },
      write: planWrite(`deliveries/${getDeliveryId(order.id, kind)}`, fields),
    };
  });

  return [
    ...plans.map(({ write }) => write),
    planUpdate(`orders/${order.id}`, {
      delivery: isOrderClosed || plans.some(({ delivery }) => delivery.status !== "cancelled"),
      hasOpenDelivery: plans.some(({ delivery }) => isDeliveryOpen(delivery)),
    }),
  ];
}
