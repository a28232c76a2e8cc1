import { z } from "zod";
import { idSchema, noteSchema, photoSchema, positiveRupiahSchema } from "../fieldSchemas.js";

/** `earlierDate` is a business date before today, or null for an expense that is paid now. */
export const expenseSchema = z.object({
  category: idSchema,
  amountIdr: positiveRupiahSchema,
  note: noteSchema.default(""),
  photo: photoSchema.nullable().default(null),
  earlierDate: z.iso.date().nullable().default(null),
});

/**
 * Only owners read a private expense, and it is in no summary that a cashier reads. An expense of a
 * session cannot be private, because the session's totals show its amount.
 */
export function isPrivateExpense({ category, sessionId }, staff) {
  return category === "salary" && sessionId === null && staff.role === "owner";
}

/** Returns the stored fields of a new expense. One with a `payslipId` is voided only through that. */
export function createExpenseFields(staff, details, at) {
  const { branchId, sessionId = null, category, amountIdr, note } = details;
  const { photoPath = null, payslipId = null, date = at } = details;
  return {
    branchId,
    sessionId,
    staffId: staff.id,
    staffName: staff.name,
    category,
    amountIdr,
    note,
    photoPath,
    payslipId,
    isPrivate: isPrivateExpense({ category, sessionId }, staff),
    voided: null,
    voidReason: null,
    correctedSessionId: null,
    date,
    createdAt: at,
  };
}

export function isBackdated({ date, createdAt }) {
  return date < createdAt;
}

/** `cashSession` is null for an expense that was not paid from one. */
export function isExpenseVoidable(expense, cashSession, staff) {
  if (expense.payslipId) return false;
  return (
    staff.role === "owner" || (expense.staffId === staff.id && cashSession?.status !== "closed")
  );
}
