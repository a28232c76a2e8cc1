import { FieldValue } from "firebase-admin/firestore";
import { z } from "zod";
import { describeDropVoid } from "../../../domain/cash/auditEvents.js";
import { assertDropUnchanged, isDropVoidable } from "../../../domain/cash/cashDrop.js";
import { DomainError } from "../../../domain/DomainError.js";
import { reasonSchema } from "../../../domain/fieldSchemas.js";
import { toRecord } from "../../../domain/record.js";
import { assertBranchAccess, CASHIER_ROLES } from "../../../domain/roles.js";
import { writeAuditEvent } from "../audit/writeAuditEvents.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";
import {
  createResolution,
  DROP_INPUT_FIELDS,
  getDropReference,
  readCashDrop,
  writeDropDifference,
} from "./cashDrops.js";

function returnToSession(transaction, businessReference, cashDrop, { reason, at }) {
  const { id: dropId, branchId, sessionId, staffId, staffName, amountIdr } = cashDrop;
  const movementReference = businessReference.collection("cashMovements").doc();
  const movement = { branchId, sessionId, staffId, staffName, amountIdr, reason, dropId };
  transaction.create(movementReference, { ...movement, createdAt: at });
  transaction.update(businessReference.collection("cashSessions").doc(sessionId), {
    movementsIdr: FieldValue.increment(amountIdr),
    lastEntryId: movementReference.id,
  });
}

/**
 * Voids a drop whose cash never left. The amount returns to its session while that is open, and
 * afterwards corrects the session's variance. A drop from closing joins the unclaimed remainder;
 * once that is claimed, the next opening has counted the cash. A repeat does nothing.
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
      const [sessionSnapshot, remainderSnapshot] = await transaction.getAll(
        businessReference.collection("cashSessions").doc(sessionId),
        businessReference.collection("cashRemainders").doc(sessionId),
      );
      const cashSession = toRecord(sessionSnapshot);
      if (!isDropVoidable(cashDrop, cashSession, staff)) {
        throw new DomainError("cash-drop/not-voidable", `only an owner can void dropId ${dropId}`);
      }

      const resolution = createResolution(staff, reason);
      const fields = { status: "voided", receivedIdr: null, resolution };
      if (cashSession.status === "open") {
        returnToSession(transaction, businessReference, cashDrop, resolution);
      } else if (source === "movement") {
        fields.correctedSessionId = sessionId;
      } else if (remainderSnapshot.exists) {
        transaction.update(remainderSnapshot.ref, { amountIdr: FieldValue.increment(amountIdr) });
      }
      transaction.update(getDropReference(businessId, dropId), fields);
      // A voided drop has no difference, so this reverses one that a confirmation recorded.
      writeDropDifference(transaction, businessId, cashDrop, { receivedIdr: amountIdr, reason });
      writeAuditEvent(transaction, businessId, describeDropVoid(cashDrop, resolution));
    }),
);
