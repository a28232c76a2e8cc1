import { useTranslation } from "react-i18next";
import AmountInput from "../../components/AmountInput.js";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import SegmentedControl from "../../components/SegmentedControl.js";
import { addPayAdjustment } from "../../data/wages/commands.js";
import { ADJUSTMENT_KINDS, adjustmentSchema } from "../../domain/wages/wageSchemas.js";
import { useRecoverableMutation } from "../../hooks/saves/useRecoverableMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";

export default function AdjustmentSheet({ draft, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(adjustmentSchema, { kind: "bonus", amountIdr: "", note: "" });
  const mutation = useRecoverableMutation(addPayAdjustment, {
    describeInput: ({ amountIdr }) => ({ subject: draft.staffName, amountIdr }),
    onSuccess: onClose,
  });
  const kindOptions = ADJUSTMENT_KINDS.map((value) => ({
    value,
    label: t(`wages.entries.${value}`),
  }));

  return (
    <FormSheet
      title={t("wages.adjustment.title")}
      form={form}
      mutation={mutation}
      submitLabel={t("common.save")}
      onSubmit={(values) =>
        mutation.run({ ...values, staffId: draft.staffId, date: draft.firstDate })
      }
      onClose={onClose}
    >
      <FormField form={form} name="kind" as={SegmentedControl} options={kindOptions} />
      <FormField
        form={form}
        name="amountIdr"
        as={AmountInput}
        label={t("wages.adjustment.amount")}
      />
      <FormField form={form} name="note" label={t("common.reason")} />
    </FormSheet>
  );
}
