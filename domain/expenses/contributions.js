import { listPeriodContributions, listPrivateContributions } from "../reports/contributions.js";

export function listExpenseContributions(expense, lookups) {
  const { branchId, category, amountIdr, date, isPrivate, voided } = expense;
  if (voided) return [];
  const totals = { expensesIdr: amountIdr, categoriesIdr: { [category]: amountIdr } };
  const listContributions = isPrivate ? listPrivateContributions : listPeriodContributions;
  return listContributions({ branchId, at: date, totals }, lookups);
}
