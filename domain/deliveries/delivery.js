import { DomainError } from "../DomainError.js";
import { assertOrderStatus, IN_PROGRESS_STATUSES, OPEN_STATUSES } from "../orders/orderStatus.js";
import { canActInBranch } from "../roles.js";
import { compareSlots } from "./timeSlot.js";

export const DELIVERY_KINDS = ["pickup", "dropoff"];
/** Statuses in which a cashier must choose a driver. */
const DISPATCH_STATUSES = ["unassigned", "failed"];
/** Statuses in which the assigned driver acts. */
export const DRIVER_STATUSES = ["assigned", "en_route"];
export const OPEN_DELIVERY_STATUSES = [...DISPATCH_STATUSES, ...DRIVER_STATUSES];
export const CLOSED_DELIVERY_STATUSES = ["done", "cancelled"];

/** An order has at most one delivery of each kind, so a repeated request creates nothing. */
export function getDeliveryId(orderId, kind) {
  return `${orderId}-${kind}`;
}

/** The inverse of getDeliveryId. */
export function getDeliveryOrderId(deliveryId) {
  return deliveryId.replace(/(.)-(pickup|dropoff)$/, "$1");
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
    orderBranchId: order.branchId,
    isUnweighed: order.isUnweighed,
    customerName: order.customerName,
    customerPhone: order.customerPhone,
    balanceIdr: order.balanceIdr,
  };
}

export function createDestinationFields({ address, coordinates, note, slot }) {
  return { address, note, slot, lat: null, lng: null, ...coordinates };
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
    branchId: order.originBranchId,
    kind,
    ...createDeliveryOrderFields(order),
    ...createDestinationFields(destination),
    ...createUnassignedFields(createdAt),
    attempts: [],
    attemptDriverIds: [],
    heldIdr: 0,
    acceptedIdr: 0,
    createdAt,
  };
}

export function isDeliveryOpen(delivery) {
  return OPEN_DELIVERY_STATUSES.includes(delivery.status);
}

export function isBlockedByOrder({ kind, orderState }) {
  return kind === "dropoff" && !["ready", "delivered"].includes(orderState);
}

export function isActiveDriver(staff) {
  return Boolean(staff?.active) && staff.role === "driver";
}

export function canChangeDelivery(staff, delivery) {
  return isDeliveryOpen(delivery) && canActInBranch(staff, delivery.branchId);
}

export function hasSameDestination(first, second) {
  const serializeDestination = ({ address, note, lat, lng, slot }) =>
    JSON.stringify([address, note, lat, lng, slot?.date, slot?.startHour, slot?.endHour]);
  return serializeDestination(first) === serializeDestination(second);
}

function getDriverSortRank(delivery) {
  if (delivery.status === "en_route") return 0;
  return isBlockedByOrder(delivery) ? 2 : 1;
}

/** Puts deliveries that are en route first and those that wait for their order last, then by slot. */
export function sortDriverDeliveries(deliveries, today) {
  return [...deliveries].sort(
    (first, second) =>
      getDriverSortRank(first) - getDriverSortRank(second) ||
      compareSlots(first.slot, second.slot, today) ||
      first.createdAt - second.createdAt,
  );
}

export function assertOrderOpen(order) {
  assertOrderStatus(order, OPEN_STATUSES, "delivery/order-delivered");
}

export function assertDeliveryStatus(delivery, allowedStatuses) {
  if (!allowedStatuses.includes(delivery.status)) {
    throw new DomainError(
      "delivery/status-changed",
      `status "${delivery.status}" of delivery ${delivery.id} is not one of ${allowedStatuses}`,
    );
  }
}
