import { serverTimestamp } from "firebase/firestore";
import { DomainError } from "../../domain/DomainError.js";
import { assertOrderChangeable } from "../../domain/orders/orderAccess.js";
import { assertOrderStatus, OPEN_STATUSES } from "../../domain/orders/orderStatus.js";
import { planOrderRevision } from "../../domain/orders/planOrderRevision.js";
import { assertBranchAccess, OPERATOR_ROLES } from "../../domain/roles.js";
import { applyWrites } from "../applyWrites.js";
import { getOrderReference } from "../orders/queries.js";
import { getBusinessDocument } from "../references.js";
import { runSave } from "../runSave.js";
import { createAuthorFields } from "../stamps.js";

function getReferences(client, { transferId, orderId }) {
  return {
    transfer: getBusinessDocument(client, "transfers", transferId),
    order: getOrderReference(client, orderId),
  };
}

function assertInTransit(transfer) {
  if (transfer.status !== "sent") {
    throw new DomainError(
      "transfer/not-in-transit",
      `transfer ${transfer.id} has status ${transfer.status}`,
    );
  }
}

export function sendTransfer(client, { transferId, orderId, toBranchId }) {
  const references = getReferences(client, { transferId, orderId });

  return runSave(client, references, (transaction, { transfer, order }) => {
    if (transfer) return;
    assertOrderChangeable(client.staff, OPERATOR_ROLES, order);
    assertOrderStatus(order, OPEN_STATUSES, "transfer/order-delivered");
    if (toBranchId === order.branchId) {
      throw new DomainError(
        "transfer/same-branch",
        `order ${order.code} is already in toBranchId ${toBranchId}`,
      );
    }
    transaction.set(references.transfer, {
      orderId,
      orderCode: order.code,
      customerName: order.customerName,
      fromBranchId: order.branchId,
      toBranchId,
      status: "sent",
      sentBy: createAuthorFields(client),
      closedBy: null,
      sentAt: serverTimestamp(),
      receivedAt: null,
      recalledAt: null,
    });
    transaction.update(references.order, { transferId });
  });
}

/** Moves the order, with its receivable, to the destination branch. */
export function receiveTransfer(client, { transferId, orderId }) {
  const references = {
    ...getReferences(client, { transferId, orderId }),
    business: getBusinessDocument(client),
  };

  return runSave(client, references, (transaction, { transfer, order, business }) => {
    assertBranchAccess(client.staff, OPERATOR_ROLES, transfer.toBranchId);
    if (transfer.status === "received") return;
    assertInTransit(transfer);
    transaction.update(references.transfer, {
      status: "received",
      closedBy: createAuthorFields(client),
      receivedAt: serverTimestamp(),
    });
    const fields = { branchId: transfer.toBranchId, transferId: null, rackCode: "" };
    const change = { orderId, fields, at: serverTimestamp() };
    const { writes } = planOrderRevision({ business, staff: client.staff, order }, change);
    applyWrites(client, transaction, writes);
  });
}

export function recallTransfer(client, { transferId, orderId }) {
  const references = getReferences(client, { transferId, orderId });

  return runSave(client, references, (transaction, { transfer }) => {
    assertBranchAccess(client.staff, OPERATOR_ROLES, transfer.fromBranchId);
    if (transfer.status === "recalled") return;
    assertInTransit(transfer);
    transaction.update(references.transfer, {
      status: "recalled",
      closedBy: createAuthorFields(client),
      recalledAt: serverTimestamp(),
    });
    transaction.update(references.order, { transferId: null });
  });
}

/** Saves each of `inputs` in its own transaction, so that one rejection does not block the others. */
async function saveBatch(client, save, inputs) {
  const outcomes = await Promise.allSettled(inputs.map((input) => save(client, input)));
  const firstError = outcomes.find(({ status }) => status === "rejected")?.reason;
  if (!firstError) return;
  if (inputs.length === 1) throw firstError;

  const failedInputs = inputs.filter((_, index) => outcomes[index].status === "rejected");
  const orderCodes = failedInputs.map(({ orderCode }) => orderCode).join(", ");
  throw new DomainError("transfer/incomplete", `orders ${orderCodes} failed: ${firstError}`, {
    orderIds: failedInputs.map(({ orderId }) => orderId),
    orderCodes,
    firstError,
  });
}

/** Transfer ids derive from `batchId`, so a retry sends only the remaining orders. */
export function sendTransfers(client, { batchId, orders, toBranchId }) {
  const inputs = orders.map(({ id: orderId, code: orderCode }) => ({
    transferId: `${batchId}-${toBranchId}-${orderId}`,
    orderId,
    orderCode,
    toBranchId,
  }));
  return saveBatch(client, sendTransfer, inputs);
}

export function receiveTransfers(client, transfers) {
  const inputs = transfers.map((transfer) => ({ ...transfer, transferId: transfer.id }));
  return saveBatch(client, receiveTransfer, inputs);
}
