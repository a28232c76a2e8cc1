export function describeExpenseEvents({ id, voided, voidReason, branchId, amountIdr, category }) {
  if (!voided) return [];
  return [
    {
      kind: "expenseVoid",
      group: "reversal",
      sourceId: id,
      stamp: voided,
      branchId,
      amountIdr,
      reason: voidReason,
      expenseId: id,
      category,
    },
  ];
}
