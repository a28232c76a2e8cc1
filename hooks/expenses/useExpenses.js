import { getExpenseReference, queryExpenses } from "../../data/expenses/queries.js";
import { getBusinessDate } from "../../domain/businessDate.js";
import { useLiveDocument, usePaginatedQuery } from "../useLiveData.js";
import { useSelectedBranches } from "../useSelectedBranches.js";
import { useSession } from "../useSession.js";

/** Paginates the selected branches' expenses in `period`, each with its branch's `businessDate`. */
export function useExpenses(period) {
  const { selectedBranchId: branchId, getBranch } = useSession();
  const timeZones = [...new Set(useSelectedBranches().map(({ timeZone }) => timeZone))];
  const result = usePaginatedQuery("expenses", queryExpenses, { branchId, period, timeZones });
  const data = result.data
    ?.map((expense) => ({
      ...expense,
      businessDate: getBusinessDate(expense.date, getBranch(expense.branchId).timeZone),
    }))
    .filter(({ businessDate }) => businessDate.startsWith(period));
  return { ...result, data };
}

export function useExpense(expenseId) {
  return useLiveDocument("expense", getExpenseReference, expenseId);
}
