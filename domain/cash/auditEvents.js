// The staff member of a session answers for its cash, whoever closes it or confirms its drops.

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
    reason,
    dropId: cashDrop.id,
  });
}

export function describeDropVoid(cashDrop, { reason, at }) {
  const { id: dropId, amountIdr } = cashDrop;
  return describeEvent(cashDrop, at, {
    kind: "dropVoid",
    group: "other",
    amountIdr,
    reason,
    dropId,
  });
}
