import { DomainError } from "../../../domain/DomainError.js";
import { parseInput } from "../../../domain/fieldSchemas.js";
import { assertCurrentFormat } from "../../../domain/migration/storedFormat.js";
import { toRecord } from "../../../domain/record.js";
import { assertRole } from "../../../domain/roles.js";
import { findSignInError, isPinSignIn } from "../../../domain/staff/signIn.js";
import { firestore, getBusinessReference } from "./firebase.js";

/** Returns `{ business, staff }`, each of which is null when it does not exist. */
async function readMembership(userId) {
  const user = toRecord(await firestore.doc(`users/${userId}`).get());
  if (!user?.businessId) return { business: null, staff: null };

  const reference = getBusinessReference(user.businessId);
  const snapshots = await firestore.getAll(reference, reference.collection("staff").doc(userId));
  const [business, staff] = snapshots.map(toRecord);
  return { business, staff };
}

function assertValidSignIn({ userId, token, staff, allowsPin }) {
  const code = findSignInError(staff, token);
  if (code) throw new DomainError(code, `the sign-in of userId ${userId} has ended`);
  if (isPinSignIn(token) && !allowsPin) {
    throw new DomainError("access/email-required", `userId ${userId} signed in with a PIN`);
  }
}

function requireStaff(userId, staff, roles) {
  if (!staff?.active) {
    throw new DomainError("access/denied", `userId ${userId} has no active Staff record`);
  }
  assertRole(staff, roles);
  return staff;
}

/**
 * Returns an operation, `(auth, input) => result`, for its area's operations.js.
 * `handler(input, { userId, token, business, staff })` receives the output of `schema`. With `roles`,
 * the caller must be active staff in one of them; without, `staff` is null. A caller whose business
 * is not in the current format, or whose sign-in has ended, is rejected. An operation without
 * `roles` acts on the account, so it accepts a PIN sign-in only with `allowsPin`.
 */
export function defineOperation({ schema, roles, allowsPin = Boolean(roles) }, handler) {
  return async ({ uid: userId, token }, input) => {
    const membership = await readMembership(userId);
    if (membership.business) assertCurrentFormat(membership.business);
    assertValidSignIn({ userId, token, staff: membership.staff, allowsPin });
    const staff = roles ? requireStaff(userId, membership.staff, roles) : null;
    return handler(parseInput(schema, input), {
      userId,
      token,
      business: membership.business,
      staff,
    });
  };
}
