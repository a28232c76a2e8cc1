/** A variance is the responsibility of the session's staff member, whoever closed it. */
export function describeCashSessionEvents(cashSession) {
  const { id, branchId, varianceIdr, closingNote, closedAt } = cashSession;
  if (!varianceIdr) return [];
  return [
    {
      kind: "variance",
      group: "difference",
      sourceId: id,
      stamp: { ...cashSession, at: closedAt },
      branchId,
      amountIdr: varianceIdr,
      reason: closingNote,
      sessionId: id,
    },
  ];
}
