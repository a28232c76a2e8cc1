import { useTranslation } from "react-i18next";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import SwitchField from "../../components/SwitchField.js";
import { saveExpenseCategory } from "../../data/expenses/commands.js";
import {
  EXPENSE_CATEGORIES,
  expenseCategorySchema,
} from "../../domain/expenses/expenseCategories.js";
import { isSameName } from "../../domain/uniqueName.js";
import { useCategoryName } from "../../hooks/expenses/useCategoryName.js";
import { useDocumentId } from "../../hooks/useDocumentId.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";

/** Renames or archives `category`, or adds one without it. Calls `onSaved(categoryId)`. */
export default function ExpenseCategorySheet({ category, onSaved, onClose }) {
  const { t } = useTranslation();
  const getCategoryName = useCategoryName();
  const newId = useDocumentId();
  const { id: categoryId = newId, name = "", isArchived = false } = category ?? {};
  // The server compares only the business's own names, because built-in ones are translated.
  const schema = expenseCategorySchema.refine(
    (values) => !EXPENSE_CATEGORIES.some((id) => isSameName(getCategoryName(id), values.name)),
    { path: ["name"], error: "expense-category/duplicate" },
  );
  const form = useSchemaForm(schema, { categoryId, name, isArchived });
  const mutation = useMutation(saveExpenseCategory, {
    successMessage: t("customCategories.saved"),
    onSuccess: () => {
      onSaved?.(categoryId);
      onClose();
    },
  });

  return (
    <FormSheet
      title={category ? t("customCategories.edit") : t("customCategories.add")}
      form={form}
      mutation={mutation}
      submitLabel={t("customCategories.save")}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="name"
        autoFocus={!category}
        label={t("customCategories.name")}
        placeholder={t("customCategories.placeholder")}
      />
      {category && (
        <FormField
          form={form}
          name="isArchived"
          as={SwitchField}
          label={t("customCategories.archive")}
          hint={t("customCategories.archiveHint")}
        />
      )}
    </FormSheet>
  );
}
