import { FieldValue } from "firebase-admin/firestore";
import { DAY_MS } from "../../../domain/duration.js";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { assignmentSchema } from "../../../domain/staff/staff.js";
import { generateAccessCode } from "../shared/accessCodes.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore } from "../shared/firebase.js";
import { getPendingInviteCollection, inviteCollection } from "./invites.js";
import { assertActiveOwner, assertBranchExists } from "./staffRecords.js";

const INVITE_LIFETIME_MS = 7 * DAY_MS;

/** Returns `{ code, expiresAtMs }`. Repeating the same input returns the same invite. */
export const createInvite = defineOperation(
  { schema: assignmentSchema.extend({ requestId: idSchema }), roles: OWNER_ROLES },
  ({ requestId, role, branchId }, { staff: { id: createdById, businessId } }) =>
    firestore.runTransaction(async (transaction) => {
      await assertActiveOwner(transaction, businessId, createdById);
      const idempotencyKey = [businessId, requestId, role, branchId].join(":");
      const savedInvites = await transaction.get(
        inviteCollection.where("idempotencyKey", "==", idempotencyKey),
      );
      const [savedInvite] = savedInvites.docs;
      if (savedInvite) {
        return { code: savedInvite.id, expiresAtMs: savedInvite.get("expiresAt").toMillis() };
      }

      await assertBranchExists(transaction, businessId, branchId);
      const code = generateAccessCode();
      const expiresAt = new Date(Date.now() + INVITE_LIFETIME_MS);
      const terms = { role, branchId, expiresAt };
      transaction.create(getPendingInviteCollection(businessId).doc(code), terms);
      transaction.create(inviteCollection.doc(code), {
        ...terms,
        businessId,
        idempotencyKey,
        createdById,
        usedById: null,
        createdAt: FieldValue.serverTimestamp(),
      });
      return { code, expiresAtMs: expiresAt.getTime() };
    }),
);
