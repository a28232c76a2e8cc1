import { HttpsError, onCall } from "firebase-functions/v2/https";
import { DomainError } from "../../../domain/DomainError.js";
import { parseInput } from "../../../domain/fieldSchemas.js";
import { toRecord } from "../../../domain/record.js";
import { assertRole } from "../../../domain/roles.js";
import { firestore, getBusinessReference } from "./firebase.js";

async function requireStaff(userId, roles) {
  const user = toRecord(await firestore.doc(`users/${userId}`).get());
  const staff =
    user?.businessId &&
    toRecord(await getBusinessReference(user.businessId).collection("staff").doc(userId).get());
  if (!staff?.active) {
    throw new DomainError("access/denied", `userId ${userId} has no active Staff record`);
  }
  assertRole(staff, roles);
  return staff;
}

/**
 * Defines a callable for signed-in users. `handler(input, { userId, token, staff })` receives the
 * output of `schema`. With `roles`, the caller must be active staff in one of them; without,
 * `staff` is null. Other options go to `onCall`. A DomainError reaches the client with its code.
 */
export function defineCallable({ schema, roles, ...options }, handler) {
  return onCall(options, async ({ auth, data }) => {
    if (!auth) throw new HttpsError("unauthenticated", "request.auth is missing");
    try {
      const staff = roles ? await requireStaff(auth.uid, roles) : null;
      return await handler(parseInput(schema, data), {
        userId: auth.uid,
        token: auth.token,
        staff,
      });
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      const status = error.code.startsWith("access/") ? "permission-denied" : "failed-precondition";
      throw new HttpsError(status, error.message, { code: error.code, details: error.details });
    }
  });
}
