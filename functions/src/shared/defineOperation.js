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
 * Returns an operation, `(auth, input) => result`, for its area's operations.js.
 * `handler(input, { userId, token, staff })` receives the output of `schema`. With `roles`, the
 * caller must be active staff in one of them; without, `staff` is null.
 */
export function defineOperation({ schema, roles }, handler) {
  return async ({ uid: userId, token }, input) => {
    const staff = roles ? await requireStaff(userId, roles) : null;
    return handler(parseInput(schema, input), { userId, token, staff });
  };
}
