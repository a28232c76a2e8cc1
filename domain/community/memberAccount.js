// A member account is the full record of a member, which only they and the manager read. The
// directory entry and the business's membership are projections of it.
import { getBusinessMonth } from "../businessDate.js";
import { DomainError } from "../DomainError.js";
import { createTextSearchTokens } from "../search.js";

export function setMemberProfile(account, profile) {
  const searchTokens = [profile.name, profile.ownerName].flatMap(createTextSearchTokens);
  return {
    ...account,
    ...profile,
    sortName: profile.name.toLowerCase(),
    searchTokens: [...new Set(searchTokens)],
  };
}

/** Returns a pending account. `profile` is `{ name, ownerName, phone, isExempt }`. */
export function createMemberAccount({ id, communityId, businessId, joinedAt }, profile) {
  const account = {
    id,
    communityId,
    businessId,
    status: "pending",
    wasRemoved: false,
    memberNumber: null,
    joinedAt,
    joinedPeriod: null,
    joinCode: null,
    balanceIdr: 0,
    creditIdr: 0,
    oldestDueDate: null,
    openBills: [],
    credits: [],
    duesByPeriod: {},
    pendingProofs: [],
    lastRemindedAt: null,
  };
  return setMemberProfile(account, profile);
}

/** A returning member's `joinedPeriod` restarts, so that the months away are never billed. */
export function activateAccount(account, { memberNumber, joinedAt, timeZone }) {
  const joinedPeriod = getBusinessMonth(joinedAt, timeZone);
  return { ...account, status: "active", wasRemoved: false, memberNumber, joinedAt, joinedPeriod };
}

/** An applicant who is waiting or was rejected has no member number. */
export function wasAdmitted({ memberNumber }) {
  return memberNumber !== null;
}

export function assertAdmitted(account) {
  if (!wasAdmitted(account)) {
    throw new DomainError("community/not-admitted", `member ${account.id} has no memberNumber`);
  }
}

/** A business that left returns only by its own choice. */
export function canManagerActivate({ status, businessId }) {
  return status !== "active" && (status !== "left" || businessId === null);
}

export function canBecomeManager({ status, businessId }) {
  return status === "active" && businessId !== null;
}

export function assertActiveMember(account) {
  if (account.status !== "active") {
    throw new DomainError(
      "community/member-not-active",
      `member ${account.id} has status "${account.status}"`,
      { name: account.name },
    );
  }
}

export function paysDues({ status, isExempt }) {
  return status === "active" && !isExempt;
}

export function isBillable(account, period) {
  return paysDues(account) && account.joinedPeriod <= period;
}

export function toDirectoryEntry(account) {
  const { id, communityId, businessId, name, ownerName, sortName, searchTokens } = account;
  const { status, memberNumber, joinedAt } = account;
  const identity = { id, communityId, businessId, name, ownerName, sortName, searchTokens };
  return { ...identity, status, memberNumber, joinedAt };
}

/** `communityName` serves an applicant, who cannot read the community. */
export function toMembership({ id, status, memberNumber, joinedAt }, community) {
  return { memberId: id, status, memberNumber, joinedAt, communityName: community.name };
}

export function formatMemberNumber(memberNumber) {
  return String(memberNumber).padStart(3, "0");
}
