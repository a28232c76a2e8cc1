import { limit, orderBy, query, where } from "firebase/firestore";
import { whereEqualUnlessNull } from "../queryConstraints.js";
import { getBusinessCollection } from "../references.js";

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
