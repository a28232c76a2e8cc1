import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import AmountInput from "../../components/AmountInput.js";
import PhotoField from "../../components/camera/PhotoField.js";
import FormField from "../../components/FormField.js";
import FormScreen from "../../components/FormScreen.js";
import { recordExpense } from "../../data/expenses/commands.js";
import { expenseSchema } from "../../domain/expenses/expense.js";
import { idSchema } from "../../domain/fieldSchemas.js";
import { useCategoryName } from "../../hooks/expenses/useCategoryName.js";
import { useRecoverableMutation } from "../../hooks/saves/useRecoverableMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useRequiredCashSession } from "../payments/useRequiredCashSession.js";
import CategoryField from "./CategoryField.js";
import ExpenseSourceFields from "./ExpenseSourceFields.js";

const expenseFormSchema = expenseSchema.extend({
  branchId: idSchema,
  isFromCashSession: z.boolean(),
});

export default function ExpenseForm({ ownSession, initialBranchId }) {
  const { t } = useTranslation();
  const getCategoryName = useCategoryName();
  const navigation = useNavigation();
  const form = useSchemaForm(expenseFormSchema, {
    amountIdr: "",
    category: null,
    note: "",
    photo: null,
    earlierDate: null,
    branchId: initialBranchId,
    isFromCashSession: ownSession?.branchId === initialBranchId,
  });
  const cashSession = useRequiredCashSession(useWatch({ control: form.control, name: "branchId" }));
  const mutation = useRecoverableMutation(recordExpense, {
    describeInput: ({ category, note, amountIdr }) => ({
      subject: note || getCategoryName(category),
      amountIdr,
    }),
    successMessage: t("expenses.saved"),
    onSuccess: () => navigation.goBack(),
  });

  function saveExpense({ isFromCashSession, earlierDate, ...expense }) {
    if (isFromCashSession) {
      cashSession.runInSession((sessionId) => mutation.run({ ...expense, sessionId }));
    } else {
      mutation.run({ ...expense, sessionId: null, earlierDate });
    }
  }

  return (
    <FormScreen
      title={t("expenses.add")}
      form={form}
      mutation={mutation}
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
