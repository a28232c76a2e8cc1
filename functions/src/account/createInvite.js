import { FieldValue } from "firebase-admin/firestore";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { toRecord } from "../../../domain/record.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { assignmentSchema } from "../../../domain/staff.js";
import { generateAccessCode } from "../shared/accessCodes.js";
import { defineCallable } from "../shared/defineCallable.js";
import { firestore } from "../shared/firebase.js";
import { assertBranchExists } from "./staffRecords.js";

const INVITE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

/** Returns `{ code, role, branchId, expiresAtMs }`. A repeated request returns the same code. */
export const createInvite = defineCallable(
  { schema: assignmentSchema.extend({ requestId: idSchema }), roles: OWNER_ROLES },
  async ({ requestId, role, branchId }, { staff: { id: createdById, businessId } }) => {
    const invites = firestore.collection("invites");

    const invite = await firestore.runTransaction(async (transaction) => {
      const savedInvites = await transaction.get(
        invites.where("businessId", "==", businessId).where("requestId", "==", requestId),
      );
      if (!savedInvites.empty) return toRecord(savedInvites.docs[0]);

      await assertBranchExists(transaction, businessId, branchId);
      const reference = invites.doc(generateAccessCode());
      const fields = {
        businessId,
        branchId,
        role,
        requestId,
        createdById,
        usedById: null,
        createdAt: FieldValue.serverTimestamp(),
        expiresAt: new Date(Date.now() + INVITE_LIFETIME_MS),
      };
      transaction.create(reference, fields);
      return { ...fields, id: reference.id };
    });

    return {
      code: invite.id,
      role: invite.role,
      branchId: invite.branchId,
      expiresAtMs: invite.expiresAt.getTime(),
    };
  },
);
