import { DomainError } from "../../../domain/DomainError.js";
import {
  expenseCategorySchema,
  listCustomCategories,
  MAX_CUSTOM_CATEGORY_COUNT,
} from "../../../domain/expenses/expenseCategories.js";
import { toRecord } from "../../../domain/record.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { assertUniqueName } from "../../../domain/uniqueName.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";

/** Adds, renames or archives one of the business's own categories. */
export const saveExpenseCategory = defineOperation(
  { schema: expenseCategorySchema, roles: OWNER_ROLES },
  ({ categoryId, name, isArchived }, { staff }) =>
    firestore.runTransaction(async (transaction) => {
      const reference = getBusinessReference(staff.businessId);
      const business = toRecord(await transaction.get(reference));
      const otherCategories = listCustomCategories(business).filter(({ id }) => id !== categoryId);
      const takenNames = otherCategories.map((category) => category.name);
      assertUniqueName(name, takenNames, "expense-category/duplicate");
      if (otherCategories.length >= MAX_CUSTOM_CATEGORY_COUNT) {
        throw new DomainError(
          "expense-category/too-many",
          `the business has ${otherCategories.length} categories`,
          { maxCount: MAX_CUSTOM_CATEGORY_COUNT },
        );
      }
      transaction.update(reference, { [`expenseCategories.${categoryId}`]: { name, isArchived } });
    }),
);
