import { limit, orderBy, query, serverTimestamp, where } from "firebase/firestore";
import {
  assertDeliveryStatus,
  assertDriverTransition,
  CLOSED_DELIVERY_STATUSES,
  createDeliveryFields,
  createDestinationFields,
  createStatusFields,
  DELIVERY_KINDS,
  deliveryRequestSchema,
  destinationSchema,
  DRIVER_STATUSES,
  getDeliveryId,
  OPEN_DELIVERY_STATUSES,
} from "../../domain/deliveries/delivery.js";
import { parseInput, reasonSchema } from "../../domain/fieldSchemas.js";
import { assertSameInput } from "../../domain/idempotency.js";
import { assertOrderChangeable, canChangeOrder } from "../../domain/orders/orderAccess.js";
import { assertOrderStatus, OPEN_STATUSES } from "../../domain/orders/orderStatus.js";
import { assertBranchAccess, CASHIER_ROLES } from "../../domain/roles.js";
import { getOrderReference } from "../orders/queries.js";
import { whereEqualUnlessNull, whereInPeriod } from "../queryConstraints.js";
import { getBusinessCollection, getBusinessDocument } from "../references.js";
import { runSave } from "../runSave.js";

const MAX_DRIVER_DELIVERY_COUNT = 200;

export function getDeliveryReference(client, deliveryId) {
  return getBusinessDocument(client, "deliveries", deliveryId);
}

function queryDeliveries(client, ...constraints) {
  return query(getBusinessCollection(client, "deliveries"), ...constraints);
}

export function queryOrderDeliveries(client, orderId) {
  return queryDeliveries(client, where("orderId", "==", orderId), limit(DELIVERY_KINDS.length));
}

/** Open deliveries that need a driver come first; closed ones are newest first. */
export function queryBranchDeliveries(client, { branchId, isOpen }) {
  return queryDeliveries(
    client,
    ...whereEqualUnlessNull("branchId", branchId),
    where("status", "in", isOpen ? OPEN_DELIVERY_STATUSES : CLOSED_DELIVERY_STATUSES),
    ...(isOpen
      ? [orderBy("needsDriver", "desc"), orderBy("createdAt")]
      : [orderBy("statusChangedAt", "desc")]),
  );
}

export function queryOwnOpenDeliveries(client) {
  return queryDeliveries(
    client,
    where("driverId", "==", client.userId),
    where("status", "in", DRIVER_STATUSES),
    orderBy("createdAt"),
    limit(MAX_DRIVER_DELIVERY_COUNT),
  );
}

export function queryOwnFinishedDeliveries(client, { date, timeZone }) {
  return queryDeliveries(
    client,
    where("driverId", "==", client.userId),
    where("status", "in", ["done", "failed"]),
    ...whereInPeriod("statusChangedAt", date, timeZone),
    orderBy("statusChangedAt", "desc"),
    limit(MAX_DRIVER_DELIVERY_COUNT),
  );
}

function getOrderReferences(client, orderId) {
  return {
    order: getOrderReference(client, orderId),
    pickup: getDeliveryReference(client, getDeliveryId(orderId, "pickup")),
    dropoff: getDeliveryReference(client, getDeliveryId(orderId, "dropoff")),
  };
}

/** Creates each kind of delivery that `request` selects, unless the order already has it. */
export function createOrderDeliveries(client, { orderId, request }) {
  const references = getOrderReferences(client, orderId);

  return runSave(client, references, (transaction, { order, ...deliveries }) => {
    const destination = parseInput(deliveryRequestSchema, request);
    const requestedKinds = DELIVERY_KINDS.filter((kind) => request[kind]);
    const isSaved = (kind) => deliveries[kind] !== null && deliveries[kind].status !== "cancelled";
    for (const kind of requestedKinds.filter(isSaved)) {
      assertSameInput(deliveries[kind], createDestinationFields(destination));
    }
    const kinds = requestedKinds.filter((kind) => !isSaved(kind));
    if (kinds.length === 0) return;

    assertOrderChangeable(client.staff, CASHIER_ROLES, order);
    assertOrderStatus(order, OPEN_STATUSES, "delivery/order-delivered");
    for (const kind of kinds) {
      const createdAt = serverTimestamp();
      transaction.set(
        references[kind],
        createDeliveryFields({ order, kind, destination, createdAt }),
      );
    }
    if (!order.delivery) transaction.update(references.order, { delivery: true });
  });
}

function assertDeliveryEditable(client, delivery) {
  assertBranchAccess(client.staff, CASHIER_ROLES, delivery.branchId);
  assertDeliveryStatus(delivery, OPEN_DELIVERY_STATUSES);
}

export function cancelDelivery(client, { orderId, kind }) {
  const references = getOrderReferences(client, orderId);

  return runSave(client, references, (transaction, { order, ...deliveries }) => {
    if (deliveries[kind].status === "cancelled") return;
    assertDeliveryEditable(client, deliveries[kind]);
    transaction.update(references[kind], createStatusFields("cancelled", serverTimestamp()));

    const hasOtherDelivery = Object.values(deliveries).some(
      (delivery) => delivery && delivery.kind !== kind && delivery.status !== "cancelled",
    );
    if (!hasOtherDelivery && canChangeOrder(client.staff, order)) {
      transaction.update(references.order, { delivery: false });
    }
  });
}

export function setDeliveryDestination(client, { deliveryId, ...input }) {
  const reference = getDeliveryReference(client, deliveryId);

  return runSave(client, { delivery: reference }, (transaction, { delivery }) => {
    assertDeliveryEditable(client, delivery);
    transaction.update(reference, createDestinationFields(parseInput(destinationSchema, input)));
  });
}

/** `driver` is a Staff record. Assigning a failed delivery starts another attempt. */
export function assignDelivery(client, { deliveryId, driver }) {
  const reference = getDeliveryReference(client, deliveryId);

  return runSave(client, { delivery: reference }, (transaction, { delivery }) => {
    assertDeliveryEditable(client, delivery);
    if (delivery.driverId === driver.id && !delivery.needsDriver) return;
    transaction.update(reference, {
      ...createStatusFields("assigned", serverTimestamp()),
      driverId: driver.id,
      driverName: driver.name,
      failureReason: null,
    });
  });
}

/** The assigned driver's update. The status "failed" requires a `reason`. */
export function setDeliveryStatus(client, { deliveryId, status, reason }) {
  const reference = getDeliveryReference(client, deliveryId);

  return runSave(client, { delivery: reference }, (transaction, { delivery }) => {
    if (delivery.status === status) return;
    assertDriverTransition(delivery, status);
    transaction.update(reference, {
      ...createStatusFields(status, serverTimestamp()),
      failureReason: status === "failed" ? parseInput(reasonSchema, reason) : null,
    });
  });
}
