import { getAuth } from "firebase-admin/auth";
import { FieldValue } from "firebase-admin/firestore";
import { z } from "zod";
import { matchesConfirmation } from "../../../domain/account/account.js";
import { DomainError } from "../../../domain/DomainError.js";
import { nameSchema } from "../../../domain/fieldSchemas.js";
import { toRecord } from "../../../domain/record.js";
import { isActiveOwner, isFormerStaff } from "../../../domain/staff/staff.js";
import { assertManagesNoCommunity } from "../community/businessDeletion.js";
import { assertNoPendingCheckout } from "../marketplace/businessDeletion.js";
import { defineOperation } from "../shared/defineOperation.js";
import { app, firestore, getBusinessReference } from "../shared/firebase.js";
import {
  findRemainingOwnerId,
  getStaffCollection,
  getUserReference,
  readOwnStaff,
  writeDeparture,
  writeOwnerRemoval,
} from "../staff/staffRecords.js";
import { cancelOrganizerCourses } from "../training/cancellations.js";
import { releaseStaffSeats } from "../training/seats.js";
import { assertRecentSignIn } from "./assertRecentSignIn.js";

/** Returns `{ staff, nextOwnerId, erasesBusiness }`, or throws when the consent does not fit it. */
async function readDeletionPlan(transaction, userId, businessName) {
  const staff = await readOwnStaff(transaction, userId);
  const nextOwnerId = isActiveOwner(staff) ? await findRemainingOwnerId(transaction, staff) : null;
  const erasesBusiness = isActiveOwner(staff) && nextOwnerId === null;

  // A retry after the commit finds no `staff`, and must still delete the Auth account.
  if (staff && erasesBusiness !== (businessName !== null)) {
    throw new DomainError(
      "account/owners-changed",
      `businessName is ${businessName} but erasesBusiness is ${erasesBusiness}`,
    );
  }
  if (erasesBusiness) {
    const business = await transaction.get(getBusinessReference(staff.businessId));
    if (!matchesConfirmation(businessName, business.get("name"))) {
      throw new DomainError(
        "account/confirmation-mismatch",
        `businessName "${businessName}" is not the name of business ${business.id}`,
      );
    }
  }
  return { staff, nextOwnerId, erasesBusiness };
}

/** Ends everyone's access at once, and leaves the slow erasure to the eraseBusiness trigger. */
async function closeBusiness(transaction, businessId) {
  await assertManagesNoCommunity(businessId);
  await assertNoPendingCheckout(transaction, businessId);
  const business = await transaction.get(getBusinessReference(businessId));
  const allStaff = await transaction.get(getStaffCollection(businessId));
  const currentStaff = allStaff.docs.map(toRecord).filter((staff) => !isFormerStaff(staff));

  for (const staff of currentStaff) {
    writeDeparture(transaction, staff);
    if (staff.email !== null) {
      transaction.set(getUserReference(staff.id), {
        businessId: null,
        deletedBusinessName: business.get("name"),
      });
    }
  }
  // Without a gateway, no sale can start before the trigger deletes the listings.
  transaction.update(getBusinessReference(businessId), { gateway: null });
  transaction.create(firestore.doc(`businessDeletions/${businessId}`), {
    pinOnlyUserIds: currentStaff.filter(({ email }) => email === null).map(({ id }) => id),
    createdAt: FieldValue.serverTimestamp(),
  });
}

async function writeDeletion(transaction, userId, { staff, nextOwnerId, erasesBusiness }) {
  if (nextOwnerId) await writeOwnerRemoval(transaction, staff.businessId, nextOwnerId);
  if (erasesBusiness) await closeBusiness(transaction, staff.businessId);
  else if (staff) writeDeparture(transaction, staff);
  transaction.delete(getUserReference(userId));
  transaction.delete(firestore.doc(`organizers/${userId}`));
}

/** `businessName` is the only owner's typed consent to erase the business, and otherwise null. */
export const deleteAccount = defineOperation(
  { schema: z.object({ businessName: nameSchema.nullable() }) },
  async ({ businessName }, { userId, token }) => {
    assertRecentSignIn(token);
    await firestore.runTransaction(async (transaction) => {
      const plan = await readDeletionPlan(transaction, userId, businessName);
      await writeDeletion(transaction, userId, plan);
    });
    await Promise.all([releaseStaffSeats(userId), cancelOrganizerCourses(userId)]);
    // Last, so that the user can still sign in and retry after a failure above.
    await getAuth(app).deleteUser(userId);
  },
);
