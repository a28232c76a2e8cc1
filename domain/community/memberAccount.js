// A member account is the full record of a member, which only they and the admins read. The
// directory entry and the business's membership are projections of it.
import { getBusinessMonth } from "../businessDate.js";
import { DomainError } from "../DomainError.js";

const MAX_EVENT_COUNT = 50;

/** Returns a pending account. `profile` is `{ name, ownerName, phone, isExempt }`. */
export function createMemberAccount({ id, communityId, businessId, joinedAt }, profile) {
  return {
    ...profile,
    id,
    communityId,
    businessId,
    businessName: businessId ? profile.name : null,
    status: "pending",
    wasRemoved: false,
    memberNumber: null,
    joinedAt,
    joinedPeriod: null,
    joinCode: null,
    linkCandidates: [],
    events: [],
    balanceIdr: 0,
    creditIdr: 0,
    oldestDueDate: null,
    openBills: [],
    credits: [],
    duesByPeriod: {},
    oneOffBills: [],
    pendingProofs: [],
    lastRemindedAt: null,
  };
}

/**
 * Records which admin changed the membership. `event` is `{ kind, staffName, at }`. A link or a
 * merge adds the other record's `subjectId` and `subjectName`.
 */
export function addMemberEvent(account, event) {
  const events = [...account.events, { subjectId: null, subjectName: null, ...event }];
  return { ...account, events: events.slice(-MAX_EVENT_COUNT) };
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

/** Returns the status of a member who leaves, or withdraws an application to return. */
export function getDepartureStatus({ wasRemoved }) {
  return wasRemoved ? "removed" : "left";
}

/** A business that left returns only by its own choice. */
export function canAdminActivate({ status, businessId }) {
  return status !== "active" && (status !== "left" || businessId === null);
}

/** A former member's account stays open for as long as they owe money or hold credit. */
export function isAccountOpen({ status, balanceIdr, creditIdr }) {
  return status === "active" || balanceIdr > 0 || creditIdr > 0;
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

/** Returns the last period for which the member has a dues bill that is not voided, or null. */
export function getLastDuesPeriod({ duesByPeriod }) {
  const periods = Object.keys(duesByPeriod).filter((period) => !duesByPeriod[period].isVoided);
  return periods.sort().at(-1) ?? null;
}

/** `communityName` serves an applicant, who cannot read the community. */
export function toMembership({ id, status, memberNumber, joinedAt }, community) {
  return { memberId: id, status, memberNumber, joinedAt, communityName: community.name };
}

export function formatMemberNumber(memberNumber) {
  return String(memberNumber).padStart(3, "0");
}
