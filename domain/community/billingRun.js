// A billing run fixes the terms and the members of one dues period or one one-off bill.
import { summarizeBills } from "./bill.js";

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
