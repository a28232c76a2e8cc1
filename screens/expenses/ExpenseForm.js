import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import AmountInput from "../../components/AmountInput.js";
import PhotoField from "../../components/camera/PhotoField.js";
import FormField from "../../components/FormField.js";
import FormScreen from "../../components/FormScreen.js";
import { expenseSchema } from "../../domain/expenses/expense.js";
import { idSchema } from "../../domain/fieldSchemas.js";
import { useRecordExpense } from "../../hooks/expenses/useExpenses.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import InterruptedSaveScreen from "../payments/InterruptedSaveScreen.js";
import { useRequiredCashSession } from "../payments/useRequiredCashSession.js";
import CategoryField from "./CategoryField.js";
import ExpenseSourceFields from "./ExpenseSourceFields.js";

const expenseFormSchema = expenseSchema.extend({
  branchId: idSchema,
  isFromCashSession: z.boolean(),
});

export default function ExpenseForm({ ownSession, initialBranchId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useSchemaForm(expenseFormSchema, {
    amountIdr: "",
    category: null,
    note: "",
    photo: null,
    branchId: initialBranchId,
    isFromCashSession: ownSession?.branchId === initialBranchId,
  });
  const cashSession = useRequiredCashSession(useWatch({ control: form.control, name: "branchId" }));
  const recordExpense = useRecordExpense({
    successMessage: t("expenses.saved"),
    onSuccess: () => navigation.goBack(),
  });

  function saveExpense({ isFromCashSession, ...expense }) {
    const expenseId = recordExpense.documentId;
    const saveInSession = (sessionId) => recordExpense.run({ ...expense, expenseId, sessionId });
    if (isFromCashSession) cashSession.runInSession(saveInSession);
    else saveInSession(null);
  }

  if (recordExpense.interruption) return <InterruptedSaveScreen mutation={recordExpense} />;

  return (
    <FormScreen
      title={t("expenses.add")}
      form={form}
      mutation={recordExpense}
      submitLabel={t("expenses.save")}
      onSubmit={saveExpense}
    >
      <FormField form={form} name="amountIdr" as={AmountInput} label={t("expenses.amount")} />
      <FormField form={form} name="category" as={CategoryField} label={t("expenses.category")} />
      <ExpenseSourceFields form={form} ownSession={ownSession} />
      <FormField
        form={form}
        name="note"
        label={t("common.note")}
        placeholder={t("expenses.notePlaceholder")}
      />
      <FormField form={form} name="photo" as={PhotoField} label={t("expenses.photo")} />
      {cashSession.prompt}
    </FormScreen>
  );
}
