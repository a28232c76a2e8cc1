// The staff member of a session answers for its cash, whoever closes it or confirms its drops.
import { getNetOpeningDifference, getNetVariance } from "./cashCorrection.js";

function describeEvent({ id, branchId, staffId, staffName }, at, details) {
  return { sourceId: id, stamp: { staffId, staffName, at }, branchId, ...details };
}

export function describeCashSessionEvents(cashSession) {
  const { id, claimedRemainder, openingIdr, openedAt, varianceIdr, closedAt } = cashSession;
  const difference = { group: "difference", sessionId: id };
  const events = [];
  if (claimedRemainder && claimedRemainder.amountIdr !== openingIdr) {
    events.push(
      describeEvent(cashSession, openedAt, {
        ...difference,
        kind: "openingDifference",
        amountIdr: openingIdr - claimedRemainder.amountIdr,
        claimedRemainder,
      }),
    );
  }
  if (varianceIdr) {
    events.push(
      describeEvent(cashSession, closedAt, {
        ...difference,
        kind: "variance",
        amountIdr: varianceIdr,
        reason: cashSession.closingNote,
      }),
    );
  }
  return events;
}

function describeSessionChange(cashSession, { sourceId, deltaIdr, subject = "", reason, at }) {
  const details = { sourceId, amountIdr: deltaIdr, subject, reason, sessionId: cashSession.id };
  return describeEvent(cashSession, at, details);
}

/** An opening from separate cash has no difference, so its correction is an edit. */
export function describeOpeningCorrection({ cashSession, correction }, change) {
  const description = { ...describeSessionChange(cashSession, change), kind: "openingCorrection" };
  if (!cashSession.claimedRemainder) return { ...description, group: "edit" };
  return {
    ...description,
    group: "difference",
    previousIdr: getNetOpeningDifference(cashSession, correction),
    countedAt: cashSession.openedAt,
  };
}

export function describeVarianceCorrection({ cashSession, correction }, change) {
  return {
    ...describeSessionChange(cashSession, change),
    kind: "varianceCorrection",
    group: "difference",
    previousIdr: getNetVariance(cashSession, correction),
    countedAt: cashSession.closedAt,
  };
}

export function describeCashOut(movement) {
  const { sessionId, amountIdr, reason, createdAt } = movement;
  const details = { kind: "cashOut", group: "cashOut", amountIdr: -amountIdr, reason, sessionId };
  return describeEvent(movement, createdAt, details);
}

/**
 * Describes how far `receivedIdr` moves `cashDrop`'s difference, or returns null if it does not. The
 * events of one drop add up to its difference, and `previousIdr` is the sum of the earlier ones.
 */
export function describeDropDifference(cashDrop, { sourceId, receivedIdr, reason, at }) {
  const previousReceivedIdr = cashDrop.receivedIdr ?? cashDrop.amountIdr;
  if (receivedIdr === previousReceivedIdr) return null;
  return describeEvent(cashDrop, at, {
    sourceId,
    kind: cashDrop.status === "pending" ? "dropDifference" : "dropCorrection",
    group: "difference",
    amountIdr: receivedIdr - previousReceivedIdr,
    previousIdr: previousReceivedIdr - cashDrop.amountIdr,
    countedAt: cashDrop.createdAt,
    reason,
    dropId: cashDrop.id,
  });
}

/** Adding `deltaIdr` to the amount of a confirmed drop is like receiving that much less. */
export function describeDropAmountChange(cashDrop, { sourceId, deltaIdr, reason, at }) {
  return describeDropDifference(cashDrop, {
    sourceId: `${sourceId}-${cashDrop.source}`,
    receivedIdr: cashDrop.receivedIdr - deltaIdr,
    reason,
    at,
  });
}

/** Drops have no trigger, so the event's `correctedSessionId` starts the reconciliation. */
export function describeDropVoid(cashDrop) {
  const { id: dropId, amountIdr, correctedSessionId, resolution } = cashDrop;
  const { reason, at } = resolution;
  return describeEvent(cashDrop, at, {
    kind: "dropVoid",
    group: "other",
    amountIdr,
    reason,
    dropId,
    correctedSessionId,
  });
}
