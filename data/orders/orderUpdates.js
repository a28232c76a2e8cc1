import { DomainError } from "../../domain/DomainError.js";
import { optionalNameSchema, parseInput } from "../../domain/fieldSchemas.js";
import { MAX_ORDER_PHOTO_COUNT } from "../../domain/orders/order.js";
import { assertOrderChangeable } from "../../domain/orders/orderAccess.js";
import { assertNotCancelled, getNextStatus } from "../../domain/orders/orderStatus.js";
import { getPhotoPath } from "../../domain/photo.js";
import { OPERATOR_ROLES } from "../../domain/roles.js";
import { writePhoto } from "../photos.js";
import { runSave } from "../runSave.js";
import { createStamp } from "../stamps.js";
import { getOrderReference } from "./queries.js";

/**
 * Moves an order one step on from `expectedStatus`, and returns `{ status, didAdvance }`. An order
 * that has already left `expectedStatus` stays as it is, so a double tap moves one step.
 */
export function advanceOrder(client, { orderId, expectedStatus }) {
  const reference = getOrderReference(client, orderId);

  return runSave(client, { order: reference }, (transaction, { order }) => {
    assertOrderChangeable(client.staff, OPERATOR_ROLES, order);
    assertNotCancelled(order);
    const status = getNextStatus(order);
    if (order.status !== expectedStatus || !status)
      return { status: order.status, didAdvance: false };
    transaction.update(reference, { status, [`timeline.${status}`]: createStamp(client) });
    return { status, didAdvance: true };
  });
}

export function setRackCode(client, { orderId, rackCode }) {
  const reference = getOrderReference(client, orderId);

  return runSave(client, { order: reference }, (transaction, { order }) => {
    assertOrderChangeable(client.staff, OPERATOR_ROLES, order);
    transaction.update(reference, {
      rackCode: parseInput(optionalNameSchema, rackCode).toUpperCase(),
    });
  });
}

export function addOrderPhoto(client, { orderId, photo }) {
  const reference = getOrderReference(client, orderId);

  return runSave(client, { order: reference }, (transaction, { order }) => {
    assertOrderChangeable(client.staff, OPERATOR_ROLES, order);
    if (order.photoPaths.includes(getPhotoPath(reference.path, photo.id))) return;
    if (order.photoPaths.length >= MAX_ORDER_PHOTO_COUNT) {
      throw new DomainError(
        "order/too-many-photos",
        `order ${order.code} has ${MAX_ORDER_PHOTO_COUNT} photos`,
      );
    }
    const photoPath = writePhoto(client, transaction, reference, photo);
    transaction.update(reference, { photoPaths: [...order.photoPaths, photoPath] });
  });
}
