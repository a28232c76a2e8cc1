import { limit, orderBy, query, serverTimestamp, where } from "firebase/firestore";
import {
  assertComplaintAccess,
  assertUnresolved,
  complaintSchema,
  createRoundFields,
  resolutionSchema,
  UNRESOLVED_STATUSES,
} from "../../domain/complaints/complaint.js";
import { DomainError } from "../../domain/DomainError.js";
import { parseInput } from "../../domain/fieldSchemas.js";
import { assertSameInput } from "../../domain/idempotency.js";
import { assertServesOrder } from "../../domain/orders/orderAccess.js";
import { callOperation } from "../callOperation.js";
import { getOrderReference } from "../orders/queries.js";
import { whereEqualUnlessNull } from "../queryConstraints.js";
import { getBusinessCollection, getBusinessDocument } from "../references.js";
import { runSave } from "../runSave.js";
import { createStamp } from "../stamps.js";

const MAX_ORDER_COMPLAINT_COUNT = 20;

export function getComplaintReference(client, complaintId) {
  return getBusinessDocument(client, "complaints", complaintId);
}

/** A null `branchId` or `status` matches all. */
export function queryComplaints(client, { branchId, status }) {
  return query(
    getBusinessCollection(client, "complaints"),
    ...whereEqualUnlessNull("branchId", branchId),
    ...whereEqualUnlessNull("status", status),
    orderBy("createdAt", "desc"),
  );
}

/** The newest unresolved complaint, and one more to tell whether there are others. */
export function queryLatestUnresolvedComplaints(client, { branchId }) {
  return query(
    queryComplaints(client, { branchId, status: null }),
    where("status", "in", UNRESOLVED_STATUSES),
    limit(2),
  );
}

export function queryOrderComplaints(client, orderId) {
  return query(
    getBusinessCollection(client, "complaints"),
    where("orderId", "==", orderId),
    orderBy("createdAt", "desc"),
    limit(MAX_ORDER_COMPLAINT_COUNT),
  );
}

/** Repeating a call with the same `complaintId` changes nothing. */
export function createComplaint(client, { complaintId, orderId, ...input }) {
  const references = {
    savedComplaint: getComplaintReference(client, complaintId),
    order: getOrderReference(client, orderId),
  };
  return runSave(client, references, (transaction, { savedComplaint, order }) => {
    const fields = parseInput(complaintSchema, input);
    if (savedComplaint) {
      assertSameInput(savedComplaint, fields);
      return;
    }
    if (!order) throw new DomainError("order/not-found", `orderId ${orderId} does not exist`);
    assertServesOrder(client.staff, order);
    transaction.set(references.savedComplaint, {
      ...fields,
      orderId,
      orderCode: order.code,
      customerName: order.customerName,
      branchId: order.originBranchId,
      status: "open",
      ...createRoundFields(createStamp(client)),
      previousRounds: [],
      createdAt: serverTimestamp(),
    });
  });
}

function advanceComplaint(client, complaintId, changes) {
  const reference = getComplaintReference(client, complaintId);
  return runSave(client, { complaint: reference }, (transaction, { complaint }) => {
    assertComplaintAccess(client.staff, complaint);
    const isRetry = Object.entries(changes).every(([field, value]) => complaint[field] === value);
    if (isRetry) return;
    assertUnresolved(complaint);
    transaction.update(reference, {
      ...changes,
      [`timeline.${changes.status}`]: createStamp(client),
    });
  });
}

export function startComplaint(client, { complaintId }) {
  return advanceComplaint(client, complaintId, { status: "in_progress" });
}

/** For every outcome except "rewashed", which createRewashOrder sets. */
export function resolveComplaint(client, { complaintId, ...input }) {
  const resolution = parseInput(resolutionSchema, input);
  return advanceComplaint(client, complaintId, { status: "resolved", ...resolution });
}

/** Returns the new order's `{ orderId, code }`. */
export function createRewashOrder(client, input) {
  return callOperation(client, "orders", "createRewashOrder", input);
}

export function reopenComplaint(client, input) {
  return callOperation(client, "orders", "reopenComplaint", input);
}
