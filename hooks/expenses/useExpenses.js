import { useTranslation } from "react-i18next";
import { recordExpense } from "../../data/expenses/commands.js";
import { getExpenseReference, queryExpenses } from "../../data/expenses/queries.js";
import { getBusinessDate } from "../../domain/businessDate.js";
import { useLiveDocument, usePaginatedQuery } from "../useLiveData.js";
import { useRecoverableMutation } from "../useRecoverableMutation.js";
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

export function useRecordExpense(options) {
  const { t } = useTranslation();
  return useRecoverableMutation(recordExpense, {
    ...options,
    scope: "expenses",
    getReference: (client, { expenseId }) => getExpenseReference(client, expenseId),
    describeInput: ({ category, note, amountIdr }) => ({
      title: t(`expenseCategories.${category}`),
      subtitle: note || t("expenses.singular"),
      amountIdr,
    }),
  });
}
