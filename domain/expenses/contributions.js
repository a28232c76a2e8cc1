import { listPeriodContributions } from "../reports/contributions.js";

export function listExpenseContributions({ branchId, category, amountIdr, date, voided }, lookups) {
  if (voided) return [];
  const totals = { expensesIdr: amountIdr, categoriesIdr: { [category]: amountIdr } };
  return listPeriodContributions({ branchId, at: date, totals }, lookups);
}
