import { getExpenseReference, queryExpenses } from "../data/expenses.js";
import { recordExpense, voidExpense } from "../data/money/expenses.js";
import { getBusinessDate } from "../domain/businessDate.js";
import { useLiveDocument, usePaginatedQuery } from "./useLiveData.js";
import { useMutation } from "./useMutation.js";
import { useSelectedBranches } from "./useSelectedBranches.js";
import { useSession } from "./useSession.js";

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

export function useRecordExpense(options) {
  return useMutation(recordExpense, options);
}

export function useVoidExpense(options) {
  return useMutation(voidExpense, options);
}
