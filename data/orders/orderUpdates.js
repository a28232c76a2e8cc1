import { DomainError } from "../../domain/DomainError.js";
import { optionalNameSchema, parseInput } from "../../domain/fieldSchemas.js";
import { assertHandoverConfirmed, getHandoverWarnings } from "../../domain/orders/handover.js";
import { MAX_ORDER_PHOTO_COUNT } from "../../domain/orders/order.js";
import { assertOrderChangeable } from "../../domain/orders/orderAccess.js";
import {
  assertNotCancelled,
  assertWeighed,
  canAdvanceTo,
  getNextStatus,
} from "../../domain/orders/orderStatus.js";
import { createWorkCredit, listCompletedStages } from "../../domain/orders/workCredits.js";
import { getPhotoPath } from "../../domain/photo.js";
import { toRecord } from "../../domain/record.js";
import { OPERATOR_ROLES } from "../../domain/roles.js";
import { writePhoto } from "../photos.js";
import { getBusinessDocument } from "../references.js";
import { runSave } from "../runSave.js";
import { createStamp } from "../stamps.js";
import { getOrderReference } from "./queries.js";

async function readWorker(client, transaction, staffId = client.staff.id) {
  if (staffId === client.staff.id) return client.staff;
  const worker = toRecord(await transaction.get(getBusinessDocument(client, "staff", staffId)));
  if (!worker?.active) {
    throw new DomainError("order/worker-inactive", `staffId ${staffId} is missing or inactive`);
  }
  return worker;
}

/**
 * Moves an order from `expectedStatus` to `targetStatus`, which is its next status (the default) or
 * "ready". `workerIds` maps a stage to the colleague who is credited in place of the caller.
 *
 * Returns `{ status, didAdvance }`. An order that has left `expectedStatus` stays as it is, so a
 * repeated call moves it once. So does a ready order, which only handOverOrder moves.
 */
export function advanceOrder(client, { orderId, expectedStatus, targetStatus, workerIds = {} }) {
  const reference = getOrderReference(client, orderId);

  return runSave(client, { order: reference }, async (transaction, { order }) => {
    assertOrderChangeable(client.staff, OPERATOR_ROLES, order);
    assertNotCancelled(order);
    assertWeighed(order);
    const status = targetStatus ?? getNextStatus(order);
    if (order.status !== expectedStatus || !canAdvanceTo(order, status)) {
      return { status: order.status, didAdvance: false };
    }

    const stamp = createStamp(client);
    const creditEntries = await Promise.all(
      listCompletedStages(order, status).map(async (stage) => {
        const worker = await readWorker(client, transaction, workerIds[stage]);
        return [`workCredits.${stage}`, createWorkCredit(worker, order.branchId, stamp.at)];
      }),
    );
    transaction.update(reference, {
      status,
      [`timeline.${status}`]: stamp,
      ...Object.fromEntries(creditEntries),
    });
    return { status, didAdvance: true };
  });
}

/**
 * Marks a ready order delivered, and returns `{ status, didAdvance }`. `confirmedWarnings` is the
 * result of getHandoverWarnings that the user accepted. Any other warning rejects the call.
 */
export function handOverOrder(client, { orderId, confirmedWarnings }) {
  const reference = getOrderReference(client, orderId);

  return runSave(client, { order: reference }, (transaction, { order }) => {
    assertOrderChangeable(client.staff, OPERATOR_ROLES, order);
    assertNotCancelled(order);
    if (order.status !== "ready") return { status: order.status, didAdvance: false };

    assertHandoverConfirmed(getHandoverWarnings(order), confirmedWarnings);
    transaction.update(reference, {
      status: "delivered",
      "timeline.delivered": createStamp(client),
    });
    return { status: "delivered", didAdvance: true };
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
