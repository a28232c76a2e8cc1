import { DomainError } from "../../../domain/DomainError.js";
import { toRecord } from "../../../domain/record.js";
import { inviteRedemptionSchema } from "../../../domain/staff/staff.js";
import { lookUpAccessCode } from "../shared/accessCodes.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore } from "../shared/firebase.js";
import { getPendingInviteCollection, inviteCollection } from "./invites.js";
import {
  createActivationFields,
  getStaffCollection,
  readOwnStaff,
  requireEmail,
  writeNewStaff,
} from "./staffRecords.js";

function assertRedeemable(invite, isPending) {
  if (invite.usedById) {
    throw new DomainError("invite/used", `invite ${invite.id} has a usedById`);
  }
  if (invite.expiresAt <= new Date() || !isPending) {
    throw new DomainError("invite/expired", `invite ${invite.id} is past expiresAt or revoked`);
  }
}

/** Returns the employment dates that the wages of returning staff depend on, or null for new staff. */
async function readRejoiningFields(transaction, businessId, userId) {
  const staff = toRecord(await transaction.get(getStaffCollection(businessId).doc(userId)));
  return staff && { ...createActivationFields(staff, true), createdAt: staff.createdAt };
}

export const redeemInvite = defineOperation(
  { schema: inviteRedemptionSchema },
  async ({ code, name }, { userId }) => {
    const email = await requireEmail(userId);
    const reference = inviteCollection.doc(code);
    if (!(await lookUpAccessCode(userId, reference))) {
      throw new DomainError("invite/unknown", `code ${code} matches no invite`);
    }

    return firestore.runTransaction(async (transaction) => {
      const invite = toRecord(await transaction.get(reference));
      const { businessId, branchId, role } = invite;
      const savedStaff = await readOwnStaff(transaction, userId);
      const isRetry = invite.usedById === userId && savedStaff?.businessId === businessId;
      if (isRetry) return { businessId };
      if (savedStaff) {
        throw new DomainError("account/has-business", `userId ${userId} has a Staff record`);
      }
      const pendingInvite = await transaction.get(getPendingInviteCollection(businessId).doc(code));
      assertRedeemable(invite, pendingInvite.exists);
      const rejoiningFields = await readRejoiningFields(transaction, businessId, userId);

      transaction.delete(pendingInvite.ref);
      transaction.update(reference, { usedById: userId });
      writeNewStaff(transaction, {
        userId,
        businessId,
        branchId,
        role,
        name,
        email,
        ...rejoiningFields,
      });
      return { businessId };
    });
  },
);
