import { createExpenseFields } from "../expenses/expense.js";

/** Returns the expense of money that `owner` gives to `staff`. It has no session, so it is private. */
export function createSalaryExpenseFields({ owner, staff }, details, at) {
  return createExpenseFields(
    owner,
    { ...details, category: "salary", branchId: staff.branchId },
    at,
  );
}
