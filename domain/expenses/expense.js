import { z } from "zod";
import { noteSchema, photoSchema, positiveRupiahSchema } from "../fieldSchemas.js";

export const EXPENSE_CATEGORIES = [
  "supplies",
  "utilities",
  "gas",
  "transport",
  "meals",
  "salary",
  "rent",
  "maintenance",
  "other",
];

export const expenseSchema = z.object({
  category: z.enum(EXPENSE_CATEGORIES, "field/required"),
  amountIdr: positiveRupiahSchema,
  note: noteSchema.default(""),
  photo: photoSchema.nullable().default(null),
});

/** `cashSession` is null for an expense that was not paid from one. */
export function isExpenseVoidable(expense, cashSession, staff) {
  return expense.staffId === staff.id && cashSession?.status !== "closed";
}
