import { useTranslation } from "react-i18next";
import AmountHero from "../../components/AmountHero.js";
import { useCategoryName } from "../../hooks/expenses/useCategoryName.js";
import { useExpenseTotals } from "../../hooks/reports/useSummaries.js";
import { useSession } from "../../hooks/useSession.js";

const TOP_CATEGORY_COUNT = 3;

export default function ExpenseTotalHero({ period }) {
  const { t } = useTranslation();
  const getCategoryName = useCategoryName();
  const { data, error } = useExpenseTotals({ branchId: useSession().selectedBranchId, period });
  const topCategories = Object.entries(data?.categoriesIdr ?? {})
    .map(([category, amountIdr]) => ({ label: getCategoryName(category), amountIdr }))
    .filter(({ amountIdr }) => amountIdr > 0)
    .sort((first, second) => second.amountIdr - first.amountIdr)
    .slice(0, TOP_CATEGORY_COUNT);

  return (
    <AmountHero
      label={t("expenses.total")}
      amountIdr={data?.expensesIdr}
      error={error}

      figures={topCategories}
    />
  );
}
