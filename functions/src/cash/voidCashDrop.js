import { randomUUID } from "node:crypto";
import { z } from "zod";
import { describeDropVoid } from "../../../domain/cash/auditEvents.js";
import { assertDropUnchanged, isDropVoidable } from "../../../domain/cash/cashDrop.js";
import { planMovementWrites } from "../../../domain/cash/planCashMovement.js";
import { planRemainderChange } from "../../../domain/cash/planCountedCashChange.js";
import { DomainError } from "../../../domain/DomainError.js";
import { reasonSchema } from "../../../domain/fieldSchemas.js";
import { assertBranchAccess, CASHIER_ROLES } from "../../../domain/roles.js";
import { writeAuditEvent } from "../audit/writeAuditEvents.js";
import { applyWrites } from "../shared/applyWrites.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";
import {
  createResolution,
  DROP_INPUT_FIELDS,
  getDropReference,
  readCashDrop,
  writeDropDifference,
} from "./cashDrops.js";
import { readCountedCash, readSessionRecords } from "./sessionRecords.js";

/**
 * Voids a drop whose cash never left. The amount returns to its session while that is open, and
 * afterwards corrects the session's variance. A drop from closing joins the cash that the session
 * left. A repeat does nothing.
 */
export const voidCashDrop = defineOperation(
  { schema: z.object({ ...DROP_INPUT_FIELDS, reason: reasonSchema }), roles: CASHIER_ROLES },
  ({ dropId, expectedReceivedIdr, reason }, { staff }) =>
    firestore.runTransaction(async (transaction) => {
      const { businessId } = staff;
      const cashDrop = await readCashDrop(transaction, businessId, dropId);
      const { branchId, sessionId, source, amountIdr } = cashDrop;
      assertBranchAccess(staff, CASHIER_ROLES, branchId);
      if (cashDrop.status === "voided") return;
      assertDropUnchanged(cashDrop, expectedReceivedIdr);

      const businessReference = getBusinessReference(businessId);
      const { cashSession } = await readSessionRecords(transaction, businessReference, sessionId);
      if (!isDropVoidable(cashDrop, cashSession, staff)) {
        throw new DomainError("cash-drop/not-voidable", `only an owner can void dropId ${dropId}`);
      }

      const resolution = createResolution(staff, reason);
      const fields = { status: "voided", receivedIdr: null, resolution };
      if (cashSession.status === "open") {
        const movement = { id: randomUUID(), amountIdr, reason, dropId, createdAt: resolution.at };
        applyWrites(transaction, businessId, planMovementWrites(cashSession, movement));
      } else if (source === "movement") {
        fields.correctedSessionId = sessionId;
      } else if (source === "closing") {
        const records = await readCountedCash(transaction, businessReference, sessionId);
        const change = { sourceId: dropId, deltaIdr: amountIdr, reason, at: resolution.at };
        applyWrites(
          transaction,
          businessId,
          planRemainderChange({ ...records, cashSession }, change),
        );
      }
      transaction.update(getDropReference(businessId, dropId), fields);
      // A voided drop has no difference, so this reverses one that a confirmation recorded.
      writeDropDifference(transaction, businessId, cashDrop, { receivedIdr: amountIdr, reason });
      writeAuditEvent(transaction, businessId, describeDropVoid({ ...cashDrop, ...fields }));
    }),
);
