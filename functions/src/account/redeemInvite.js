import { DomainError } from "../../../domain/DomainError.js";
import { toRecord } from "../../../domain/record.js";
import { inviteRedemptionSchema, isActiveOwner } from "../../../domain/staff.js";
import { lookUpAccessCode } from "../shared/accessCodes.js";
import { defineCallable } from "../shared/defineCallable.js";
import { firestore } from "../shared/firebase.js";
import { getStaffCollection, readOwnStaff, requireEmail, writeNewStaff } from "./staffRecords.js";

function assertRedeemable(invite, creator) {
  if (invite.usedById) {
    throw new DomainError("invite/used", `invite ${invite.id} has a usedById`);
  }
  // A removed owner must not regain access through a code that they created earlier.
  if (invite.expiresAt <= new Date() || !isActiveOwner(creator)) {
    throw new DomainError(
      "invite/expired",
      `invite ${invite.id} is past expiresAt, or its creator is not an active owner`,
    );
  }
}

export const redeemInvite = defineCallable(
  { schema: inviteRedemptionSchema },
  async ({ code, name }, { userId }) => {
    const email = await requireEmail(userId);
    const reference = firestore.collection("invites").doc(code);
    if (!(await lookUpAccessCode(userId, reference))) {
      throw new DomainError("invite/unknown", `code ${code} matches no invite`);
    }

    return firestore.runTransaction(async (transaction) => {
      const invite = toRecord(await transaction.get(reference));
      const { businessId, branchId, role, createdById } = invite;
      const savedStaff = await readOwnStaff(transaction, userId);
      const isRetry = invite.usedById === userId && savedStaff?.businessId === businessId;
      if (isRetry) return { businessId };
      if (savedStaff) {
        throw new DomainError("account/has-business", `userId ${userId} has a Staff record`);
      }
      const creator = await transaction.get(getStaffCollection(businessId).doc(createdById));
      assertRedeemable(invite, toRecord(creator));

      transaction.update(reference, { usedById: userId });
      writeNewStaff(transaction, { userId, businessId, branchId, role, name, email });
      return { businessId };
    });
  },
);
