import { GrpcStatus } from "firebase-admin/firestore";
import { createAuditEvent } from "../../../domain/audit/auditEvent.js";
import { getBusinessReference } from "../shared/firebase.js";

function getAuditEventReference(businessId, auditEventId) {
  return getBusinessReference(businessId).collection("auditEvents").doc(auditEventId);
}

/** Adds `createAuditEvent(description)` to an Admin `transaction` or batch. */
export function writeAuditEvent(transaction, businessId, description) {
  const { id, ...fields } = createAuditEvent(description);
  transaction.create(getAuditEventReference(businessId, id), fields);
}

/** Leaves a stored event unchanged, so that a repeated trigger keeps its reviewed mark. */
export async function storeAuditEventOnce(businessId, { id, ...fields }) {
  try {
    await getAuditEventReference(businessId, id).create(fields);
  } catch (error) {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
  }
}
