import { limit, orderBy, query, where } from "firebase/firestore";
import { DomainError } from "../../domain/DomainError.js";
import { whereEqualUnlessNull } from "../queryConstraints.js";
import { getBusinessCollection } from "../references.js";
import { receiveTransfer, sendTransfer } from "./commands.js";

const MAX_ORDER_TRANSFER_COUNT = 50;
const BRANCH_FIELDS = { incoming: "toBranchId", outgoing: "fromBranchId" };

function queryTransfers(client, { direction, branchId }, statuses) {
  return query(
    getBusinessCollection(client, "transfers"),
    ...whereEqualUnlessNull(BRANCH_FIELDS[direction], branchId),
    where("status", "in", statuses),
    orderBy("sentAt", "desc"),
  );
}

export function queryPendingTransfers(client, { maxCount, ...filter }) {
  return query(queryTransfers(client, filter, ["sent"]), limit(maxCount));
}

export function queryClosedTransfers(client, filter) {
  return queryTransfers(client, filter, ["received", "recalled"]);
}

export function queryOrderTransfers(client, orderId) {
  return query(
    getBusinessCollection(client, "transfers"),
    where("orderId", "==", orderId),
    orderBy("sentAt", "desc"),
    limit(MAX_ORDER_TRANSFER_COUNT),
  );
}

/** Saves each of `inputs` in its own transaction, so that one refusal does not block the others. */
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
