import { MAX_MEMBERSHIP_COUNT } from "../../../../domain/community/community.js";
import {
  activateAccount,
  createMemberAccount,
  toDirectoryEntry,
  toMembership,
  wasAdmitted,
} from "../../../../domain/community/memberAccount.js";
import { applyAccountChange } from "../../../../domain/community/overview.js";
import { DomainError } from "../../../../domain/DomainError.js";
import { toRecord } from "../../../../domain/record.js";
import { getBusinessReference } from "../../shared/firebase.js";

export function getMembershipCollection(businessId) {
  return getBusinessReference(businessId).collection("memberships");
}

function getMembershipReference(transaction, businessId) {
  return getMembershipCollection(businessId).doc(transaction.reference.id);
}

/** Returns the member account of `businessId`, or null when it has none. */
export async function readBusinessAccount(transaction, businessId) {
  const reference = getMembershipReference(transaction, businessId);
  const membership = toRecord(await transaction.firestoreTransaction.get(reference));
  return membership && transaction.requireRecord("memberAccounts", membership.memberId);
}

export async function assertMembershipCapacity(transaction, businessId) {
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
  return activateAccount(account, {
    memberNumber: account.memberNumber ?? transaction.advanceSequence("lastMemberNumber"),
    joinedAt: transaction.now,
    timeZone: transaction.community.timeZone,
  });
}

/** Saves a change that leaves the directory entry and the membership as they are. */
export function saveAccount(transaction, previousAccount, account) {
  transaction.saveRecord("memberAccounts", previousAccount, account);
  transaction.updateOverview(applyAccountChange(transaction.overview, previousAccount, account));
}

/** Saves `account` with its directory entry and its business's membership. */
export function saveMember(transaction, previousAccount, account) {
  const { firestoreTransaction, community } = transaction;
  const { id, ...directoryFields } = toDirectoryEntry(account);
  saveAccount(transaction, previousAccount, account);
  firestoreTransaction.set(transaction.getReference("members", id), directoryFields);
  if (account.businessId) {
    const reference = getMembershipReference(transaction, account.businessId);
    firestoreTransaction.set(reference, toMembership(account, community));
  }
}

export function readMemberBills(transaction, memberId) {
  return transaction.queryRecords(
    transaction.getCollection("bills").where("memberId", "==", memberId),
  );
}

export function updateBills(transaction, bills, changes) {
  for (const bill of bills) transaction.saveRecord("bills", bill, { ...bill, ...changes });
}

/**
 * Ends the link between `account` and its business. An admitted member's record stays, with all
 * their `bills`; an applicant's is deleted.
 */
export function unlinkAccount(transaction, account, bills) {
  const { firestoreTransaction } = transaction;
  firestoreTransaction.delete(getMembershipReference(transaction, account.businessId));
  if (wasAdmitted(account)) {
    const status = account.status === "removed" ? "removed" : "left";
    saveMember(transaction, account, { ...account, status, businessId: null });
    updateBills(transaction, bills, { businessId: null });
    return;
  }
  firestoreTransaction.delete(transaction.getReference("members", account.id));
  firestoreTransaction.delete(transaction.getReference("memberAccounts", account.id));
  transaction.updateOverview(applyAccountChange(transaction.overview, account, null));
}
