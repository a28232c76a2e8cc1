import { z } from "zod";
import { coordinatesSchema } from "../coordinates.js";
import { DomainError } from "../DomainError.js";
import { noteSchema, reasonSchema } from "../fieldSchemas.js";
import { IN_PROGRESS_STATUSES } from "../orders/orderStatus.js";
import { canActInBranch } from "../roles.js";

export const DELIVERY_KINDS = ["pickup", "dropoff"];
/** Statuses in which a cashier must choose a driver. */
const DISPATCH_STATUSES = ["unassigned", "failed"];
/** Statuses in which the assigned driver acts. */
export const DRIVER_STATUSES = ["assigned", "en_route"];
export const OPEN_DELIVERY_STATUSES = [...DISPATCH_STATUSES, ...DRIVER_STATUSES];
export const CLOSED_DELIVERY_STATUSES = ["done", "cancelled"];

export const destinationSchema = z.object({
  address: reasonSchema,
  coordinates: coordinatesSchema.nullable().default(null),
  note: noteSchema.default(""),
});

export const deliveryRequestSchema = destinationSchema.extend({
  pickup: z.boolean(),
  dropoff: z.boolean(),
});

/** An order has at most one delivery of each kind, so a repeated request creates nothing. */
export function getDeliveryId(orderId, kind) {
  return `${orderId}-${kind}`;
}

function getOrderState(order) {
  if (order.transferId !== null) return "in_transit";
  return IN_PROGRESS_STATUSES.includes(order.status) ? "in_progress" : order.status;
}

/** Returns the copy of `order` that a delivery holds, because drivers cannot read orders. */
export function createDeliveryOrderFields(order) {
  return {
    orderCode: order.code,
    orderState: getOrderState(order),
    branchId: order.branchId,
    customerName: order.customerName,
    customerPhone: order.customerPhone,
    balanceIdr: order.balanceIdr,
  };
}

export function createDestinationFields({ address, coordinates, note }) {
  return { address, note, lat: null, lng: null, ...coordinates };
}

/** `needsDriver` is stored because the dispatch list sorts by it. */
export function createStatusFields(status, statusChangedAt) {
  return { status, statusChangedAt, needsDriver: DISPATCH_STATUSES.includes(status) };
}

export function createUnassignedFields(statusChangedAt) {
  return { ...createStatusFields("unassigned", statusChangedAt), driverId: null, driverName: null };
}

export function createDeliveryFields({ order, kind, destination, createdAt }) {
  return {
    orderId: order.id,
    kind,
    ...createDeliveryOrderFields(order),
    ...createDestinationFields(destination),
    ...createUnassignedFields(createdAt),
    failureReason: null,
    createdAt,
  };
}

export function isDeliveryOpen(delivery) {
  return OPEN_DELIVERY_STATUSES.includes(delivery.status);
}

/** A cashier may mark an order delivered when handing it to the driver, so that does not block. */
export function isBlockedByOrder({ kind, orderState }) {
  return kind === "dropoff" && !["ready", "delivered"].includes(orderState);
}

export function canChangeDelivery(staff, delivery) {
  return isDeliveryOpen(delivery) && canActInBranch(staff, delivery.branchId);
}

/** Returns whether the order has just been cancelled, or collected while no driver had `delivery`. */
export function isDeliveryObsolete(delivery, nextOrderState) {
  if (nextOrderState === delivery.orderState) return false;
  if (nextOrderState === "cancelled") return isDeliveryOpen(delivery);
  return nextOrderState === "delivered" && delivery.needsDriver;
}

function getDriverSortRank(delivery) {
  if (delivery.status === "en_route") return 0;
  return isBlockedByOrder(delivery) ? 2 : 1;
}

/** Puts deliveries that are en route first, and those that wait for their order last. */
export function sortDriverDeliveries(deliveries) {
  return [...deliveries].sort(
    (first, second) =>
      getDriverSortRank(first) - getDriverSortRank(second) || first.createdAt - second.createdAt,
  );
}

export function assertDeliveryStatus(delivery, allowedStatuses) {
  if (!allowedStatuses.includes(delivery.status)) {
    throw new DomainError(
      "delivery/status-changed",
      `status "${delivery.status}" of delivery ${delivery.id} is not one of ${allowedStatuses}`,
    );
  }
}

/** Checks a driver's change of `delivery` to `status`: "en_route", "done" or "failed". */
export function assertDriverTransition(delivery, status) {
  const previousStatuses = { en_route: ["assigned"], done: ["en_route"], failed: DRIVER_STATUSES };
  assertDeliveryStatus(delivery, previousStatuses[status]);
  if (status !== "failed" && isBlockedByOrder(delivery)) {
    throw new DomainError(
      "delivery/order-not-ready",
      `orderState of delivery ${delivery.id} is "${delivery.orderState}"`,
    );
  }
}
