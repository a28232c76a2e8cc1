import { useState } from "react";
import { useTranslation } from "react-i18next";
import BranchPicker from "../../components/BranchPicker.js";
import Button from "../../components/Button.js";
import Column from "../../components/Column.js";
import EmptyState from "../../components/EmptyState.js";
import GroupedList from "../../components/GroupedList.js";
import IconButton from "../../components/IconButton.js";
import PeriodStepper from "../../components/PeriodStepper.js";
import Row from "../../components/Row.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SegmentedControl from "../../components/SegmentedControl.js";
import { getBusinessDate, getBusinessMonth, getPeriodUnit } from "../../domain/businessDate.js";
import { sumBy } from "../../domain/collections.js";
import { formatRupiah } from "../../domain/money.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { useCategoryName } from "../../hooks/expenses/useCategoryName.js";
import { useExpenses } from "../../hooks/expenses/useExpenses.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useNow } from "../../hooks/useNow.js";
import { useHasRole, useSession } from "../../hooks/useSession.js";
import { getExpenseSource } from "./expenseDisplay.js";
import ExpenseRow from "./ExpenseRow.js";
import ExpenseTotalHero from "./ExpenseTotalHero.js";

function formatDayTotal(expenses) {
  return formatRupiah(-sumBy(expenses, ({ amountIdr, voided }) => (voided ? 0 : amountIdr)));
}

export default function ExpenseListScreen({ navigation }) {
  const { t } = useTranslation();
  const getCategoryName = useCategoryName();
  const { selectedBranchId, getBranch } = useSession();
  const { formatPeriod, timeZone } = useFormatters();
  const isOwner = useHasRole(OWNER_ROLES);
  const now = useNow();
  const currentPeriods = {
    day: getBusinessDate(now, timeZone),
    month: getBusinessMonth(now, timeZone),
  };
  const [period, setPeriod] = useState(currentPeriods.month);
  const expenses = useExpenses(period);
  const unit = getPeriodUnit(period);
  const unitOptions = Object.keys(currentPeriods).map((value) => ({
    value,
    label: t(`expenses.periodUnits.${value}`),
  }));

  function renderExpense(expense) {
    const details = [
      expense.note && getCategoryName(expense.category),
      selectedBranchId === null
        ? getBranch(expense.branchId).name
        : t(`expenses.sources.${getExpenseSource(expense)}`),
    ];
    return <ExpenseRow expense={expense} details={details} />;
  }

  return (
    <ScreenContainer
      title={t("expenses.title")}
      isScrollable={false}
      headerActions={
        isOwner && (
          <IconButton
            icon="pricetags-outline"
            label={t("customCategories.title")}
            onPress={() => navigation.navigate("ExpenseCategoryList")}
          />
        )
      }
      footer={
        <Button
          icon="add"
          label={t("expenses.add")}
          onPress={() => navigation.navigate("ExpenseForm")}
        />
      }
    >
      <GroupedList
        result={expenses}
        header={
          <>
            <Row>
              <Column fill>
                <SegmentedControl
                  options={unitOptions}
                  value={unit}
                  onChange={(nextUnit) => setPeriod(currentPeriods[nextUnit])}
                />
              </Column>
              <BranchPicker allowsAll />
            </Row>
            <PeriodStepper value={period} max={currentPeriods[unit]} onChange={setPeriod} />
            {!expenses.error && <ExpenseTotalHero period={period} />}
          </>
        }
        emptyState={
          <EmptyState
            illustration="cart"
            title={t("expenses.emptyTitle")}
            hint={t("expenses.emptyHint")}
          />
        }
        getGroupTitle={({ businessDate }) => formatPeriod(businessDate, "weekdayDate")}
        getGroupTotal={formatDayTotal}
        renderRow={renderExpense}
      />
    </ScreenContainer>
  );
}
