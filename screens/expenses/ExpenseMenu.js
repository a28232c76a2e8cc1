import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import Button from "../../components/Button.js";
import ReasonSheet from "../../components/ReasonSheet.js";
import TextButton from "../../components/TextButton.js";
import { voidExpense } from "../../data/expenses/commands.js";
import { isExpenseVoidable } from "../../domain/expenses/expense.js";
import { useCashSession } from "../../hooks/cash/useCashSessions.js";
import { useCategoryName } from "../../hooks/expenses/useCategoryName.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSession } from "../../hooks/useSession.js";

export default function VoidExpenseSection({ expense }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getCategoryName = useCategoryName();
  const { staff } = useSession();
  const cashSession = useCashSession(expense.sessionId);
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useMutation(voidExpense, {
    successMessage: t("expenses.voidedToast"),
    onSuccess: () => setIsConfirming(false),
  });

  if (cashSession.isLoading) return null;
  if (expense.payslipId) {
    const openPayslip = () =>
      navigation.navigate("PayslipDetail", { payslipId: expense.payslipId });
    return (
      <Banner
        tone="neutral"
        icon="lock-closed-outline"
        message={t("expenses.payslipHint")}
        action={<TextButton label={t("wages.payslip.title")} onPress={openPayslip} />}
      />
    );
  }
  if (!isExpenseVoidable(expense, cashSession.data, staff)) {
    return (
      <Banner
        tone="neutral"
        icon="lock-closed-outline"
        message={t("errors.expense/not-voidable")}
      />
    );
  }

  return (
    <>
      <Button
        variant="dangerTonal"
        icon="close-circle-outline"
        label={t("expenses.void")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ReasonSheet
          title={t("expenses.voidTitle")}
          message={t(`expenses.voidMessages.${cashSession.data?.status ?? "external"}`, {
            category: getCategoryName(expense.category),
            amountIdr: expense.amountIdr,
          })}
          confirmLabel={t("expenses.void")}
          mutation={mutation}
          onConfirm={(reason) => mutation.run({ expenseId: expense.id, reason })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
