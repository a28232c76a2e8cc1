import { getAuth } from "firebase-admin/auth";
import { FieldValue } from "firebase-admin/firestore";
import { DomainError } from "../../../domain/DomainError.js";
import { toRecord } from "../../../domain/record.js";
import { INITIAL_SIGN_IN_FIELDS } from "../../../domain/staff/signIn.js";
import { isActiveOwner, isFormerStaff } from "../../../domain/staff/staff.js";
import { app, firestore, getBusinessReference } from "../shared/firebase.js";
import { getPendingInviteCollection } from "./invites.js";
import { getPinReference } from "./pins.js";

export function getUserReference(userId) {
  return firestore.doc(`users/${userId}`);
}

export function getStaffCollection(businessId) {
  return getBusinessReference(businessId).collection("staff");
}

export function queryBranchStaff(businessId, branchId) {
  return getStaffCollection(businessId)
    .where("branchId", "==", branchId)
    .where("active", "==", true);
}

/** Returns the Staff record, active or not, or throws when it is missing or its user has left. */
export async function readCurrentStaff(transaction, businessId, staffId) {
  const staff = toRecord(await transaction.get(getStaffCollection(businessId).doc(staffId)));
  if (!staff || isFormerStaff(staff)) {
    throw new DomainError("staff/not-found", `staffId ${staffId} is missing or has left`);
  }
  return staff;
}

/** Reads the account and not the ID token, which stays valid for an hour after a deletion. */
export async function requireEmail(userId) {
  const { users } = await getAuth(app).getUsers([{ uid: userId }]);
  if (users.length === 0) {
    throw new DomainError("auth/user-token-expired", `userId ${userId} has no account`);
  }
  return users[0].email;
}

/** Another owner can remove the caller between a callable's role check and its transaction. */
export async function assertActiveOwner(transaction, businessId, userId) {
  const caller = toRecord(await transaction.get(getStaffCollection(businessId).doc(userId)));
  if (!isActiveOwner(caller)) {
    throw new DomainError("access/role", `userId ${userId} is not an active owner`);
  }
}

export async function assertBranchExists(transaction, businessId, branchId) {
  const reference = getBusinessReference(businessId).collection("branches").doc(branchId);
  if (!(await transaction.get(reference)).exists) {
    throw new DomainError("branch/not-found", `branchId ${branchId} is not in ${businessId}`);
  }
}

/** Returns the user's Staff record, active or not, or null when they have no business. */
export async function readOwnStaff(transaction, userId) {
  const user = toRecord(await transaction.get(getUserReference(userId)));
  if (!user?.businessId) return null;
  return toRecord(await transaction.get(getStaffCollection(user.businessId).doc(userId)));
}

/**
 * Returns the business's `ownerId` once `staff` is no longer an owner, or null when no other active
 * owner exists. The transaction locks the owners, so concurrent removals cannot leave none.
 */
export async function findRemainingOwnerId(transaction, staff) {
  const business = await transaction.get(getBusinessReference(staff.businessId));
  const owners = await transaction.get(
    getStaffCollection(staff.businessId).where("role", "==", "owner").where("active", "==", true),
  );
  const ownerIds = owners.docs.map(({ id }) => id).filter((id) => id !== staff.id);
  return ownerIds.find((id) => id === business.get("ownerId")) ?? ownerIds[0] ?? null;
}

/**
 * Sets `ownerId`, and revokes the pending invites, because the removed owner could read their codes.
 * It reads first, so it must precede the transaction's other writes.
 */
export async function writeOwnerRemoval(transaction, businessId, ownerId) {
  const pendingInvites = await transaction.get(getPendingInviteCollection(businessId));
  pendingInvites.forEach(({ ref }) => transaction.delete(ref));
  transaction.update(getBusinessReference(businessId), { ownerId });
}

export function writeNewStaff(transaction, { userId, businessId, ...fields }) {
  transaction.set(getUserReference(userId), { businessId });
  transaction.set(getStaffCollection(businessId).doc(userId), {
    userId,
    businessId,
    ...INITIAL_SIGN_IN_FIELDS,
    createdAt: FieldValue.serverTimestamp(),
    ...fields,
    active: true,
  });
}

export function deleteDriverPosition(transaction, staff) {
  transaction.delete(
    getBusinessReference(staff.businessId).collection("driverPositions").doc(staff.id),
  );
}

export function writePinRemoval(transaction, staff) {
  transaction.delete(getPinReference(staff));
  transaction.update(getStaffCollection(staff.businessId).doc(staff.id), {
    hasPin: false,
    pinSignIns: {},
  });
}

/**
 * `deactivatedAt` ends a monthly base, so it keeps its value while `staff` stays inactive, and a
 * reactivation moves it to `inactivePeriods`.
 */
export function createActivationFields(staff, active) {
  if (active === staff.active) return {};
  if (!active) return { active, deactivatedAt: FieldValue.serverTimestamp() };
  const period = { deactivatedAt: staff.deactivatedAt, reactivatedAt: new Date() };
  return { active, deactivatedAt: null, inactivePeriods: [...staff.inactivePeriods, period] };
}

/** Detaches the user from the business. The Staff record stays, because other records name it. */
export function writeDeparture(transaction, staff) {
  transaction.update(getStaffCollection(staff.businessId).doc(staff.id), {
    ...createActivationFields(staff, false),
    email: null,
    leftAt: FieldValue.serverTimestamp(),
  });
  transaction.delete(getUserReference(staff.id));
  deleteDriverPosition(transaction, staff);
  writePinRemoval(transaction, staff);
}
