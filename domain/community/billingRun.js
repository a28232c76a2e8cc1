// A billing run fixes the terms and the members of one dues period or one one-off bill.
import { getEffectiveDueDate, summarizeBills } from "./bill.js";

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

/** Queues bills for `memberIds` in the name of `staffName`, which is null for the schedule. */
export function queueBills(run, memberIds, staffName) {
  const pendingMemberIds = [...new Set([...run.pendingMemberIds, ...memberIds])];
  return setPendingMembers({ ...run, queuedByName: staffName }, pendingMemberIds);
}

export function createBillingRun(terms, memberIds, { staffName, createdAt }) {
  const run = {
    ...terms,
    ...summarizeBills([]),
    pendingMemberIds: [],
    voidedAt: null,
    staffName,
    createdAt,
  };
  return queueBills(run, memberIds, staffName);
}

export function isRunVoided({ voidedAt, billCount }) {
  return voidedAt !== null && billCount === 0;
}

export function canReissueRun({ kind, isComplete, billCount }) {
  return kind === "dues" && isComplete && billCount === 0;
}

/** Returns the amount and the due date of `run` when it is issued again `today`. */
export function getReissueTerms(run, duesPlan, today) {
  const { amountIdr, dueDate } = duesPlan ? createDuesTerms(duesPlan, run.period) : run;
  return { amountIdr, dueDate: getEffectiveDueDate(dueDate, today) };
}

/** A bill that was voided by itself before its whole run was waived, and stays voided. */
export function isReissuedWithRun(bill, run) {
  return !bill.isDuplicate && (run.voidedAt === null || bill.voidedAt >= run.voidedAt);
}
