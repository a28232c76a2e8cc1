import { useTranslation } from "react-i18next";
import AmountHero from "../../components/AmountHero.js";
import Banner from "../../components/Banner.js";
import PhotoGrid from "../../components/camera/PhotoGrid.js";
import Card from "../../components/Card.js";
import DetailRow from "../../components/DetailRow.js";
import RecordScreen from "../../components/RecordScreen.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import StatusBadge from "../../components/StatusBadge.js";
import Text from "../../components/Text.js";
import { isBackdated, isExpenseVoidable } from "../../domain/expenses/expense.js";
import { useCashSession } from "../../hooks/cash/useCashSessions.js";
import { useCategoryName } from "../../hooks/expenses/useCategoryName.js";
import { useExpense } from "../../hooks/expenses/useExpenses.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useSession } from "../../hooks/useSession.js";
import { getCategoryIcon, getExpenseSource } from "./expenseDisplay.js";
import ExpenseLockNotice from "./ExpenseLockNotice.js";
import ExpenseMenu from "./ExpenseMenu.js";

function ExpenseDetails({ expense }) {
  const { t } = useTranslation();
  const getCategoryName = useCategoryName();
  const { branchId, category, amountIdr, note, photoPath, staffName, date, voided } = expense;
  const { staff, getBranch } = useSession();
  const branch = getBranch(branchId);
  const { formatDate } = useFormatters(branch.timeZone);
  const cashSession = useCashSession(expense.sessionId);
  const isLocked = !isExpenseVoidable(expense, cashSession.data, staff);
  const canVoid = !voided && !isLocked && !cashSession.isLoading;

  return (
    <ScreenContainer
      title={t("expenses.singular")}
      headerActions={canVoid && <ExpenseMenu expense={expense} cashSession={cashSession.data} />}
    >
      {voided && (
        <Banner
          tone="danger"
          icon="close-circle-outline"
          title={t("expenses.voidedBy", { name: voided.staffName })}
          message={`${formatDate(voided.at, "dayMonthTime")} · ${expense.voidReason}`}
        />
      )}
      <AmountHero
        label={t("expenses.amount")}
        amountIdr={amountIdr}
        caption={note}
        accessory={
          <StatusBadge
            tone="inverse"
            icon={getCategoryIcon(category)}
            label={getCategoryName(category)}
          />
        }
      />
      <Card>
        {isBackdated(expense) && (
          <DetailRow label={t("expenses.paidOn")} value={formatDate(date, "date")} />
        )}
        <DetailRow
          label={t("expenses.recordedAt")}
          value={formatDate(expense.createdAt, "dateTime")}
        />
        <DetailRow label={t("common.branch")} value={branch.name} />
        <DetailRow
          label={t("expenses.source")}
          value={t(`expenses.sources.${getExpenseSource(expense)}`)}
        />
        <DetailRow label={t("expenses.recordedBy")} value={staffName} />
      </Card>
      {expense.isPrivate && (
        <Banner tone="neutral" icon="eye-off-outline" message={t("expenses.privateHint")} />
      )}
      {photoPath && (
        <Card>
          <Text role="heading" variant="section">
            {t("expenses.photo")}
          </Text>
          <PhotoGrid photos={[{ path: photoPath }]} />
        </Card>
      )}
      {!voided && isLocked && <ExpenseLockNotice expense={expense} />}
    </ScreenContainer>
  );
}

export default function ExpenseDetailScreen({ route }) {
  const { t } = useTranslation();
  const result = useExpense(route.params.expenseId);

  return (
    <RecordScreen title={t("expenses.singular")} result={result}>
      {(expense) => <ExpenseDetails expense={expense} />}
    </RecordScreen>
  );
}
