import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import AmountInput from "../../components/AmountInput.js";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import SwitchField from "../../components/SwitchField.js";
import { savePointsRate } from "../../data/loyalty/pointsRate.js";
import { pointsRateSchema, toIdrPerPoint } from "../../domain/loyalty/pointsRate.js";
import { useExpectedRecord } from "../../hooks/useExpectedRecord.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import PointsExample from "./PointsExample.js";

const RATE_PRESETS = [50, 100, 1000, 10000].map((amountIdr) => ({ amountIdr }));

function toFormValues({ pointsPerIdr }) {
  const isEnabled = pointsPerIdr > 0;
  return { isEnabled, idrPerPoint: isEnabled ? toIdrPerPoint(pointsPerIdr) : "" };
}

export default function PointsRateSheet({ pointsPerIdr, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(pointsRateSchema, toFormValues({ pointsPerIdr }));
  const { expectedRecord, showStoredRecord } = useExpectedRecord(
    { pointsPerIdr },
    form,
    toFormValues,
  );
  const values = useWatch({ control: form.control });
  const draftRate = pointsRateSchema.safeParse(values).data?.pointsPerIdr;
  const mutation = useMutation(savePointsRate, {
    successMessage: t("loyalty.rateSaved"),
    onSuccess: onClose,
    onError: showStoredRecord,
  });

  return (
    <FormSheet
      title={t("loyalty.rateTitle")}
      form={form}
      mutation={mutation}
      submitLabel={t("loyalty.saveRate")}
      onSubmit={(rate) => mutation.run({ ...rate, expectedRecord })}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="isEnabled"
        as={SwitchField}
        label={t("loyalty.enable")}
        hint={t("loyalty.enableHint")}
      />
      {values.isEnabled && (
        <FormField
          form={form}
          name="idrPerPoint"
          as={AmountInput}
          label={t("loyalty.idrPerPoint")}
          hint={draftRate > 0 && t("loyalty.rate", { amountIdr: toIdrPerPoint(draftRate) })}
          presets={RATE_PRESETS}
        />
      )}
      {draftRate > 0 && <PointsExample pointsPerIdr={draftRate} />}
    </FormSheet>
  );
}
