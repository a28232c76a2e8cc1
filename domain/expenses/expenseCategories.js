import { z } from "zod";
import { idSchema, nameSchema } from "../fieldSchemas.js";

/** The categories of every business. Its own are in its `expenseCategories`, by id. */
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

export const MAX_CUSTOM_CATEGORY_COUNT = 50;

export const expenseCategorySchema = z.object({
  categoryId: idSchema.refine((id) => !EXPENSE_CATEGORIES.includes(id)),
  name: nameSchema,
  isArchived: z.boolean().default(false),
});

/** Returns the `{ id, name, isArchived }` of `business`'s own categories, by name. */
export function listCustomCategories({ expenseCategories }) {
  return Object.entries(expenseCategories)
    .map(([id, category]) => ({ ...category, id }))
    .sort((first, second) => first.name.localeCompare(second.name));
}

export function getCategoryName(category, { expenseCategories }, t) {
  return expenseCategories[category]?.name ?? t(`expenseCategories.${category}`);
}
