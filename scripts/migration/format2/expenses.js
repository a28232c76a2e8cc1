import { isPrivateExpense } from "../../../domain/expenses/expense.js";

function addExpenseCategories(business) {
  return { expenseCategories: {}, ...business };
}

// The author's role at the time is unknown, so every salary paid outside a session becomes private.
function addExpenseFields(expense) {
  return {
    isPrivate: isPrivateExpense(expense, { role: "owner" }),
    payslipId: null,
    correctedSessionId: null,
    createdAt: expense.date,
    ...expense,
  };
}

export const transforms = {
  businesses: [addExpenseCategories],
  "businesses/*/expenses": [addExpenseFields],
};
