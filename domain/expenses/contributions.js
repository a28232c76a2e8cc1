import { createContribution, listPeriodContributions } from "../reports/contributions.js";

export function listExpenseContributions(expense, lookups) {
  const { branchId, category, amountIdr, date, isPrivate, voided } = expense;
  if (voided) return [];
  const totals = { expensesIdr: amountIdr, categoriesIdr: { [category]: amountIdr } };
  const [day, month] = listPeriodContributions({ branchId, at: date, totals }, lookups);
  // Cashiers read their branch's day summaries, but no month summary.
  return [isPrivate ? createContribution("privateDay", day) : day, month];
}
