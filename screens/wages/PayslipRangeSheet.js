import { useTranslation } from "react-i18next";
import DateTimeField from "../../components/DateTimeField.js";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import { getPayslipDraft } from "../../data/wages/commands.js";
import { getBusinessDate, getNoon } from "../../domain/businessDate.js";
import { rangeSchema } from "../../domain/wages/wageSchemas.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";

function BusinessDateField({ value, onChange, ...fieldProps }) {
  const { timeZone } = useFormatters();
  return (
    <DateTimeField
      {...fieldProps}
      value={getNoon(value, timeZone)}
      onChange={(date) => onChange(getBusinessDate(date, timeZone))}
    />
  );
}

/** Calls `onChange(range)` once the server has accepted the range, which it checks against paid ones. */
export default function PayslipRangeSheet({
  staffId,
  month,
  range: { firstDate, lastDate },
  onChange,
  onClose,
}) {
  const { t } = useTranslation();
  const form = useSchemaForm(rangeSchema, { firstDate, lastDate });
  const mutation = useMutation(getPayslipDraft, {
    onSuccess: (_, { range }) => {
      onChange(range);
      onClose();
    },
  });

  return (
    <FormSheet
      title={t("wages.draft.changeRange")}
      form={form}
      mutation={mutation}
      submitLabel={t("wages.draft.applyRange")}
      onSubmit={(range) => mutation.run({ staffId, month, range })}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="firstDate"
        as={BusinessDateField}
        label={t("wages.draft.firstDate")}
      />
      <FormField
        form={form}
        name="lastDate"
        as={BusinessDateField}
        label={t("wages.draft.lastDate")}
      />
    </FormSheet>
  );
}
