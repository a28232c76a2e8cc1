import { FieldValue } from "firebase-admin/firestore";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { assignmentSchema } from "../../../domain/staff.js";
import { generateAccessCode } from "../shared/accessCodes.js";
import { defineCallable } from "../shared/defineCallable.js";
import { firestore } from "../shared/firebase.js";
import { assertBranchExists } from "./staffRecords.js";

const INVITE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

/** Returns `{ code, expiresAtMs }`. Repeating the same input returns the same invite. */
export const createInvite = defineCallable(
  { schema: assignmentSchema.extend({ requestId: idSchema }), roles: OWNER_ROLES },
  ({ requestId, role, branchId }, { staff: { id: createdById, businessId } }) =>
    firestore.runTransaction(async (transaction) => {
      const invites = firestore.collection("invites");
      const idempotencyKey = [businessId, requestId, role, branchId].join(":");
      const savedInvites = await transaction.get(
        invites.where("idempotencyKey", "==", idempotencyKey),
      );
      const [savedInvite] = savedInvites.docs;
      if (savedInvite) {
        return { code: savedInvite.id, expiresAtMs: savedInvite.get("expiresAt").toMillis() };
      }

      await assertBranchExists(transaction, businessId, branchId);
      const code = generateAccessCode();
      const expiresAtMs = Date.now() + INVITE_LIFETIME_MS;
      transaction.create(invites.doc(code), {
        businessId,
        branchId,
        role,
        idempotencyKey,
        createdById,
        usedById: null,
        createdAt: FieldValue.serverTimestamp(),
        expiresAt: new Date(expiresAtMs),
      });
      return { code, expiresAtMs };
    }),
);
