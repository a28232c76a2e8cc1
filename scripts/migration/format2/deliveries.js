import {
  createStatusFields,
  DELIVERY_KINDS,
  DRIVER_STATUSES,
  getDeliveryId,
  isDeliveryOpen,
} from "../../../domain/deliveries/delivery.js";

async function addOrderFields(order, { readRecord }) {
  const kinds = order.delivery ? DELIVERY_KINDS : [];
  const deliveries = await Promise.all(
    kinds.map((kind) => readRecord(`deliveries/${getDeliveryId(order.id, kind)}`)),
  );
  return {
    isUnweighed: false,
    requestedServiceIds: [],
    weighing: null,
    rewashOf: null,
    driverHeldIdr: 0,
    hasOpenDelivery: deliveries.some(
      (delivery) => delivery && isDeliveryOpen(convertDelivery(delivery, order)),
    ),
    ...order,
  };
}

/** Format 1 kept only the current attempt. */
function listFinishedAttempts(delivery) {
  const { status, driverId, driverName, failureReason: reason, statusChangedAt: at } = delivery;
  if (status !== "done" && reason === null) return [];
  return [{ driverId, driverName, outcome: status === "done" ? "done" : "failed", reason, at }];
}

/**
 * In format 1, a cashier marked an order delivered when a driver took its bag. That driver has
 * departed, and can still finish the drop-off. Any other open delivery of such an order is obsolete.
 */
function createHandedOverFields({ kind, status, statusChangedAt }) {
  const isWithDriver = kind === "dropoff" && DRIVER_STATUSES.includes(status);
  return createStatusFields(isWithDriver ? "en_route" : "cancelled", statusChangedAt);
}

function convertDelivery(delivery, order) {
  if ("attempts" in delivery) return delivery;
  const { failureReason, ...fields } = delivery;
  const attempts = listFinishedAttempts(delivery);
  return {
    ...fields,
    ...(order.status === "delivered" &&
      isDeliveryOpen(delivery) &&
      createHandedOverFields(delivery)),
    branchId: order.originBranchId,
    orderBranchId: order.branchId,
    isUnweighed: false,
    slot: null,
    attempts,
    attemptDriverIds: attempts.map(({ driverId }) => driverId),
    heldIdr: 0,
    acceptedIdr: 0,
  };
}

async function addDeliveryFields(delivery, { readRecord }) {
  return convertDelivery(delivery, await readRecord(`orders/${delivery.orderId}`));
}

async function addComplaintFields(complaint, { readRecord }) {
  const { originBranchId: branchId, customerName } = await readRecord(
    `orders/${complaint.orderId}`,
  );
  return {
    reopenReason: null,
    rewashOrder: null,
    previousRounds: [],
    ...complaint,
    branchId,
    customerName,
  };
}

function addLastDestination(customer) {
  return { lastDestination: null, ...customer };
}

export const transforms = {
  "businesses/*/complaints": [addComplaintFields],
  "businesses/*/customers": [addLastDestination],
  "businesses/*/deliveries": [addDeliveryFields],
  "businesses/*/orders": [addOrderFields],
};
