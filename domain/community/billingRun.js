// A billing run fixes the terms and the members of one dues period or one one-off bill.
import { shiftPeriod } from "../businessDate.js";
import { summarizeBills } from "./bill.js";

const MAX_PLAN_LEAD_MONTHS = 12;

export function getDuesRunId(period) {
  return `dues-${period}`;
}

export function createDuesTerms({ amountIdr, dueDay }, period) {
  const dueDate = `${period}-${String(dueDay).padStart(2, "0")}`;
  return { id: getDuesRunId(period), kind: "dues", title: null, period, amountIdr, dueDate };
}

/** The id's prefix keeps a client's `requestId` from taking the id of a dues period. */
export function createOneOffTerms({ requestId, title, amountIdr, dueDate }, period) {
  return { id: `one-off-${requestId}`, kind: "oneOff", title, period, amountIdr, dueDate };
}

export function setPendingMembers(run, pendingMemberIds) {
  return { ...run, pendingMemberIds, isComplete: pendingMemberIds.length === 0 };
}

export function createBillingRun(terms, memberIds, createdAt) {
  return setPendingMembers({ ...terms, ...summarizeBills([]), createdAt }, memberIds);
}

/** Returns the months from `firstPeriod` through `lastPeriod`. */
export function listPeriods(firstPeriod, lastPeriod) {
  const periods = [];
  for (let period = firstPeriod; period <= lastPeriod; period = shiftPeriod(period, 1)) {
    periods.push(period);
  }
  return periods;
}

/** Returns the dues periods through `currentPeriod` that have no billing run yet. */
export function listUnissuedPeriods({ nextDuesPeriod }, currentPeriod) {
  return nextDuesPeriod ? listPeriods(nextDuesPeriod, currentPeriod) : [];
}

export function isPeriodIssued({ duesPlan, nextDuesPeriod }, period) {
  return duesPlan !== null && duesPlan.firstPeriod <= period && period < nextDuesPeriod;
}

export function hasIssuedDues(community) {
  return isPeriodIssued(community, community.duesPlan?.firstPeriod);
}

/** Returns the inclusive bounds of a dues plan's `firstPeriod`. */
export function getFirstPeriodRange(community, currentPeriod) {
  return { min: community.createdPeriod, max: shiftPeriod(currentPeriod, MAX_PLAN_LEAD_MONTHS) };
}
