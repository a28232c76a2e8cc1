// A null `branchId` matches every branch.
import { limit, orderBy, query, where } from "firebase/firestore";
import {
  CLOSED_DELIVERY_STATUSES,
  DELIVERY_KINDS,
  DRIVER_STATUSES,
  OPEN_DELIVERY_STATUSES,
} from "../../domain/deliveries/delivery.js";
import { whereEqualUnlessNull, whereInPeriod } from "../queryConstraints.js";
import { getBusinessCollection, getBusinessDocument } from "../references.js";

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

/** The newest failure, and one more to tell whether there are others. */
export function queryLatestFailedDeliveries(client, { branchId }) {
  return queryDeliveries(
    client,
    ...whereEqualUnlessNull("branchId", branchId),
    where("status", "==", "failed"),
    orderBy("statusChangedAt", "desc"),
    limit(2),
  );
}

export function queryHeldCash(client, { branchId, maxCount }) {
  return queryDeliveries(
    client,
    ...whereEqualUnlessNull("branchId", branchId),
    where("heldIdr", ">", 0),
    limit(maxCount),
  );
}

export function queryOwnHeldCash(client) {
  return queryDeliveries(
    client,
    where("driverId", "==", client.userId),
    where("heldIdr", ">", 0),
    limit(MAX_DRIVER_DELIVERY_COUNT),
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

/** The deliveries that changed on `date`, among those with an ended attempt of this driver. */
export function queryOwnAttemptedDeliveries(client, { date, timeZone }) {
  return queryDeliveries(
    client,
    where("attemptDriverIds", "array-contains", client.userId),
    ...whereInPeriod("statusChangedAt", date, timeZone),
    orderBy("statusChangedAt", "desc"),
    limit(MAX_DRIVER_DELIVERY_COUNT),
  );
}
