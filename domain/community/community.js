import { getBusinessMonth } from "../businessDate.js";
import { DomainError } from "../DomainError.js";
import { DEFAULT_REMINDER_TEMPLATE } from "./messages.js";

export const MAX_MEMBERSHIP_COUNT = 20;

export function createCommunity(profile, { managerBusinessId, createdAt }) {
  return {
    ...profile,
    managerBusinessId,
    officerBusinessIds: [],
    duesPlan: null,
    nextDuesPeriod: null,
    issuedDuesPeriods: [],
    reminderTemplate: DEFAULT_REMINDER_TEMPLATE,
    createdPeriod: getBusinessMonth(createdAt, profile.timeZone),
    createdAt,
  };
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
