import { getAuth } from "firebase-admin/auth";
import { z } from "zod";
import { defineOperation } from "../shared/defineOperation.js";
import { app, firestore } from "../shared/firebase.js";
import { getStaffCollection, readOwnStaff } from "../staff/staffRecords.js";

/** Ends the caller's email sign-ins that Auth has revoked, as it does on a password reset by link. */
export const endRevokedSignIns = defineOperation(
  { schema: z.object({}) },
  async (_, { userId }) => {
    const { tokensValidAfterTime } = await getAuth(app).getUser(userId);
    const minAuthTime = Date.parse(tokensValidAfterTime) / 1000;

    await firestore.runTransaction(async (transaction) => {
      const staff = await readOwnStaff(transaction, userId);
      if (staff && minAuthTime > staff.minAuthTime) {
        transaction.update(getStaffCollection(staff.businessId).doc(userId), { minAuthTime });
      }
    });
  },
);
