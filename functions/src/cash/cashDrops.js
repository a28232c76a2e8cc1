import { randomUUID } from "node:crypto";
import { FieldValue } from "firebase-admin/firestore";
import { z } from "zod";
import { describeDropDifference } from "../../../domain/cash/auditEvents.js";
import { DomainError } from "../../../domain/DomainError.js";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { toRecord } from "../../../domain/record.js";
import { createStaffStamp } from "../../../domain/stamp.js";
import { writeAuditEvent } from "../audit/writeAuditEvents.js";
import { getBusinessReference } from "../shared/firebase.js";

/** The input fields that name a drop, and the amount received that the caller saw on it. */
export const DROP_INPUT_FIELDS = {
  dropId: idSchema,
  expectedReceivedIdr: z.int().nullable().default(null),
};

export function getDropReference(businessId, dropId) {
  return getBusinessReference(businessId).collection("cashDrops").doc(dropId);
}

export async function readCashDrop(transaction, businessId, dropId) {
  const cashDrop = toRecord(await transaction.get(getDropReference(businessId, dropId)));
  if (!cashDrop) throw new DomainError("input/invalid", `dropId ${dropId} does not exist`);
  return cashDrop;
}

export function createResolution(staff, reason) {
  return { ...createStaffStamp(staff, FieldValue.serverTimestamp()), reason };
}

export function writeDropDifference(transaction, businessId, cashDrop, { receivedIdr, reason }) {
  const at = FieldValue.serverTimestamp();
  const description = describeDropDifference(cashDrop, {
    sourceId: randomUUID(),
    receivedIdr,
    reason,
    at,
  });
  if (description) writeAuditEvent(transaction, businessId, description);
}
