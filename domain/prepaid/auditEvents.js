const EVENT_TYPES = {
  void: { kind: "prepaidVoid", group: "reversal" },
  payout: { kind: "depositPayout", group: "reversal" },
  adjustment: { kind: "prepaidAdjustment", group: "edit" },
  extension: { kind: "packageExtension", group: "edit" },
};

function getAuditedAmount({ amountIdr, depositDeltaIdr, packageChange }) {
  if (amountIdr !== 0) return -amountIdr;
  return (packageChange ? packageChange.valueDeltaIdr : depositDeltaIdr) || null;
}

export function describePrepaidEvents(entry) {
  const { id, kind, voidedKind, branchId, reason, code, packageName, customerName } = entry;
  if (!Object.hasOwn(EVENT_TYPES, kind) || voidedKind === "opening") return [];
  return [
    {
      ...EVENT_TYPES[kind],
      sourceId: id,
      stamp: { ...entry, at: entry.createdAt },
      branchId,
      amountIdr: getAuditedAmount(entry),
      reason,
      subject: [code ?? packageName, customerName].filter(Boolean).join(" · "),
      prepaidEntryId: entry.voidedEntryId ?? id,
    },
  ];
}
