export { saveExpenseCategory } from "./saveExpenseCategory.js";
export { voidExpense } from "./voidExpense.js";
