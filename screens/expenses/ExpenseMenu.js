import { useState } from "react";
import { useTranslation } from "react-i18next";
import MenuButton from "../../components/MenuButton.js";
import ReasonSheet from "../../components/ReasonSheet.js";
import { voidExpense } from "../../data/expenses/commands.js";
import { useCategoryName } from "../../hooks/expenses/useCategoryName.js";
import { useMutation } from "../../hooks/useMutation.js";

/** `cashSession` is the session that paid `expense`, if any. */
export default function ExpenseMenu({ expense, cashSession }) {
  const { t } = useTranslation();
  const getCategoryName = useCategoryName();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useMutation(voidExpense, {
    successMessage: t("expenses.voidedToast"),
    onSuccess: () => setIsConfirming(false),
  });
  const category = getCategoryName(expense.category);
  const voidAction = {
    icon: "close-circle-outline",
    tone: "danger",
    label: t("expenses.void"),
    onPress: () => setIsConfirming(true),
  };

  return (
    <>
      <MenuButton label={t("expenses.menu")} title={category} actions={[voidAction]} />
      {isConfirming && (
        <ReasonSheet
          title={t("expenses.voidTitle")}
          message={t(`expenses.voidMessages.${cashSession?.status ?? "external"}`, {
            category,
            amountIdr: expense.amountIdr,
          })}
          confirmLabel={t("expenses.void")}
          suggestions={[t("expenses.voidReasons.duplicate"), t("expenses.voidReasons.wrongAmount")]}
          mutation={mutation}
          onConfirm={(reason) => mutation.run({ expenseId: expense.id, reason })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
