import { useTranslation } from "react-i18next";
import AmountInput from "../../components/AmountInput.js";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import SelectField from "../../components/SelectField.js";
import Text from "../../components/Text.js";
import { giveCashAdvance } from "../../data/wages/commands.js";
import { cashAdvanceSchema } from "../../domain/wages/wageSchemas.js";
import { useRecoverableMutation } from "../../hooks/saves/useRecoverableMutation.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useStaffOptions } from "../../hooks/wages/useStaffOptions.js";
import ExpenseDateField from "../expenses/ExpenseDateField.js";

const PRESETS = [50_000, 100_000, 200_000].map((amountIdr) => ({ amountIdr }));

export default function CashAdvanceSheet({ onSaved, onClose }) {
  const { t } = useTranslation();
  const { timeZone } = useFormatters();
  const staffOptions = useStaffOptions();
  const getName = (staffId) => staffOptions.find(({ value }) => value === staffId).label;
  const form = useSchemaForm(cashAdvanceSchema, {
    staffId: "",
    amountIdr: "",
    note: "",
    earlierDate: null,
  });
  const mutation = useRecoverableMutation(giveCashAdvance, {
    describeInput: ({ staffId, amountIdr }) => ({ subject: getName(staffId), amountIdr }),
    successMessage: t("wages.advance.saved"),
    onSuccess: () => {
      onSaved();
      onClose();
    },
  });

  function saveAdvance(values) {
    const expenseNote = t("wages.advance.expenseNote", { name: getName(values.staffId) });
    mutation.run({ ...values, expenseNote });
  }

  return (
    <FormSheet
      title={t("wages.advance.open")}
      form={form}
      mutation={mutation}
      submitLabel={t("wages.advance.save")}
      onSubmit={saveAdvance}
      onClose={onClose}
    >
      <Text tone="secondary">{t("wages.advance.hint")}</Text>
      <FormField
        form={form}
        name="staffId"
        as={SelectField}
        icon="person-outline"
        label={t("wages.staff")}
        options={staffOptions}
      />
      <FormField
        form={form}
        name="amountIdr"
        as={AmountInput}
        label={t("wages.advance.amount")}
        presets={PRESETS}
      />
      <FormField form={form} name="earlierDate" as={ExpenseDateField} timeZone={timeZone} />
      <FormField form={form} name="note" label={t("common.note")} />
    </FormSheet>
  );
}
