import { EMPTY_ANNOUNCEMENT_STATE } from "../../../../domain/community/announcement.js";
import { MAX_MEMBERSHIP_COUNT } from "../../../../domain/community/community.js";
import {
  activateAccount,
  addMemberEvent,
  createMemberAccount,
  toMembership,
  wasAdmitted,
} from "../../../../domain/community/memberAccount.js";
import { addIndexFields, toDirectoryEntry } from "../../../../domain/community/memberIndex.js";
import { applyAccountChange } from "../../../../domain/community/overview.js";
import { DomainError } from "../../../../domain/DomainError.js";
import { toRecord } from "../../../../domain/record.js";
import { getBusinessReference } from "../../shared/firebase.js";
import { createJoinCode } from "./joinCodes.js";
import { revokeOfficerRole } from "./roles.js";

export function getMembershipCollection(businessId) {
  return getBusinessReference(businessId).collection("memberships");
}

export function getMembershipReference(transaction, businessId) {
  return getMembershipCollection(businessId).doc(transaction.reference.id);
}

/** Returns the member account of `businessId`, or null when it has none. */
export async function readBusinessAccount(transaction, businessId) {
  const reference = getMembershipReference(transaction, businessId);
  const membership = toRecord(await transaction.firestoreTransaction.get(reference));
  return membership && transaction.requireRecord("memberAccounts", membership.memberId);
}

export async function requireBusinessAccount(transaction, businessId) {
  const account = await readBusinessAccount(transaction, businessId);
  if (!account)
    throw new DomainError("access/denied", `businessId ${businessId} has no membership`);
  return account;
}

async function assertMembershipCapacity(transaction, businessId) {
  const memberships = await transaction.queryRecords(getMembershipCollection(businessId));
  if (memberships.length >= MAX_MEMBERSHIP_COUNT) {
    throw new DomainError(
      "community/too-many-memberships",
      `businessId ${businessId} has ${memberships.length} memberships`,
      { limit: MAX_MEMBERSHIP_COUNT },
    );
  }
}

/** Returns an unsaved, pending account for the business of the owner `staff`. */
export async function prepareBusinessAccount(transaction, staff, phone) {
  const { businessId } = staff;
  await assertMembershipCapacity(transaction, businessId);
  const business = await getBusinessReference(businessId).get();
  const { id } = transaction.getCollection("memberAccounts").doc();
  return createMemberAccount(
    { id, communityId: transaction.reference.id, businessId, joinedAt: transaction.now },
    { name: business.get("name"), ownerName: staff.name, phone, isExempt: false },
  );
}

/** Returns `account` as active. A returning member keeps their member number. */
export function admitAccount(transaction, account) {
  return activateAccount(
    { ...account, linkCandidates: [] },
    {
      memberNumber: account.memberNumber ?? transaction.advanceSequence("lastMemberNumber"),
      joinedAt: transaction.now,
      timeZone: transaction.community.timeZone,
    },
  );
}

/** Returns `account` with `event` recorded in the name of `staff`. */
export function addStaffEvent(transaction, account, { staff, ...event }) {
  return addMemberEvent(account, { ...event, staffName: staff.name, at: transaction.now });
}

/** Returns the unsaved, active account of a member that `staff` adds, and creates their code. */
export function prepareMemberWithoutApp(transaction, { memberId, profile, staff }) {
  const { community, now } = transaction;
  const account = createMemberAccount(
    { id: memberId, communityId: community.id, businessId: null, joinedAt: now },
    profile,
  );
  const joinCode = createJoinCode(transaction, memberId);
  const admittedAccount = admitAccount(transaction, { ...account, joinCode });
  return addStaffEvent(transaction, admittedAccount, { kind: "added", staff });
}

/** Saves a change that leaves the directory entry and the membership as they are. */
export function saveAccount(transaction, previousAccount, account) {
  transaction.saveRecord("memberAccounts", previousAccount, addIndexFields(account));
  transaction.updateOverview(applyAccountChange(transaction.overview, previousAccount, account));
}

/** Saves `account` with its directory entry and its business's membership. */
export function saveMember(transaction, previousAccount, account) {
  const { firestoreTransaction, community } = transaction;
  const { id, ...directoryFields } = toDirectoryEntry(account);
  saveAccount(transaction, previousAccount, account);
  firestoreTransaction.set(transaction.getReference("members", id), directoryFields);
  if (!account.businessId) return;

  const isActive = account.status === "active";
  const keepsAnnouncements = isActive && previousAccount?.businessId === account.businessId;
  firestoreTransaction.set(
    getMembershipReference(transaction, account.businessId),
    { ...toMembership(account, community), ...(!keepsAnnouncements && EMPTY_ANNOUNCEMENT_STATE) },
    { merge: true },
  );
  if (!isActive) revokeOfficerRole(transaction, account.businessId);
}

/** Deletes `account` and its directory entry. The caller handles its business's membership. */
export function deleteMember(transaction, account) {
  transaction.deleteRecord("members", account.id);
  transaction.deleteRecord("memberAccounts", account.id);
  transaction.updateOverview(applyAccountChange(transaction.overview, account, null));
}

/**
 * Ends the link between `previousAccount` and its business. An admitted member is saved as `account`
 * and keeps their history; an applicant is deleted. `transaction` must have no writes yet.
 */
export async function unlinkAccount(transaction, previousAccount, account = previousAccount) {
  const { id, businessId } = previousAccount;
  const bills = await transaction.findRecords("bills", "memberId", id);
  transaction.firestoreTransaction.delete(getMembershipReference(transaction, businessId));
  if (!wasAdmitted(account)) {
    deleteMember(transaction, previousAccount);
    return;
  }
  revokeOfficerRole(transaction, businessId);
  saveMember(transaction, previousAccount, {
    ...account,
    businessId: null,
    businessName: null,
    linkCandidates: [],
  });
  transaction.updateRecords("bills", bills, { businessId: null });
}
