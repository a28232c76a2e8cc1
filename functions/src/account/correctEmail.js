import { getAuth } from "firebase-admin/auth";
import { z } from "zod";
import { DomainError } from "../../../domain/DomainError.js";
import { emailSchema } from "../../../domain/fieldSchemas.js";
import { defineOperation } from "../shared/defineOperation.js";
import { app, firestore } from "../shared/firebase.js";
import { getStaffCollection, readOwnStaff } from "../staff/staffRecords.js";
import { assertRecentSignIn } from "./assertRecentSignIn.js";

/** Replaces the caller's email while it is unverified. A repeat changes nothing. */
export const correctEmail = defineOperation(
  { schema: z.object({ email: emailSchema }) },
  async ({ email }, { userId, token }) => {
    assertRecentSignIn(token);
    const user = await getAuth(app).getUser(userId);
    if (user.emailVerified) {
      throw new DomainError("account/email-verified", `userId ${userId} has a verified email`);
    }
    if (user.email !== email) {
      await getAuth(app)
        .updateUser(userId, { email })
        .catch((error) => {
          throw error.code === "auth/email-already-exists"
            ? new DomainError("account/email-taken", error.message)
            : error;
        });
    }
    await firestore.runTransaction(async (transaction) => {
      const staff = await readOwnStaff(transaction, userId);
      if (staff) transaction.update(getStaffCollection(staff.businessId).doc(userId), { email });
    });
  },
);
