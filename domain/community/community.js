import { getBusinessMonth } from "../businessDate.js";
import { DomainError } from "../DomainError.js";
import { DEFAULT_REMINDER_TEMPLATE } from "./messages.js";

export const MAX_MEMBERSHIP_COUNT = 20;

export function createCommunity(profile, { managerBusinessId, createdAt }) {
  return {
    ...profile,
    managerBusinessId,
    duesPlan: null,
    nextDuesPeriod: null,
    issuedDuesPeriods: [],
    reminderTemplate: DEFAULT_REMINDER_TEMPLATE,
    createdPeriod: getBusinessMonth(createdAt, profile.timeZone),
    createdAt,
  };
}

/** `businessId` is null for a member who does not use the app. */
export function isManagedBy(community, businessId) {
  return businessId !== null && community.managerBusinessId === businessId;
}

export function assertManager(community, businessId) {
  if (!isManagedBy(community, businessId)) {
    throw new DomainError(
      "access/not-manager",
      `businessId ${businessId} does not manage community ${community.id}`,
    );
  }
}

export function assertNotManager(community, businessId) {
  if (isManagedBy(community, businessId)) {
    throw new DomainError(
      "community/handover-required",
      `businessId ${businessId} still manages community ${community.id}`,
      { name: community.name },
    );
  }
}

/** A community closes when its manager's business is deleted without a successor. */
export function isCommunityClosed(community) {
  return community.managerBusinessId === null;
}

export function assertCommunityOpen(community) {
  if (isCommunityClosed(community)) {
    throw new DomainError("community/closed", `community ${community.id} has no manager`);
  }
}
