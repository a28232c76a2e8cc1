import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Card from "../../../components/Card.js";
import DetailRow from "../../../components/DetailRow.js";
import Divider from "../../../components/Divider.js";
import Field from "../../../components/Field.js";
import FormField from "../../../components/FormField.js";
import FormScreen from "../../../components/FormScreen.js";
import SegmentedControl from "../../../components/SegmentedControl.js";
import { savePricingSettings } from "../../../data/account/pricingSettings.js";
import { pricingSettingsSchema } from "../../../domain/account/pricingSettings.js";
import { formatRupiah } from "../../../domain/money.js";
import {
  calculateRounding,
  ROUNDING_MODES,
  ROUNDING_STEPS_IDR,
} from "../../../domain/orders/rounding.js";
import { formatDecimal } from "../../../domain/quantity.js";
import { useExpectedRecord } from "../../../hooks/useExpectedRecord.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import { useSession } from "../../../hooks/useSession.js";

const EXAMPLE_TOTAL_IDR = 22_890;

function toFormValues({ rounding, maxDiscountPercent }) {
  return {
    stepIdr: rounding?.stepIdr ?? null,
    mode: rounding?.mode ?? "down",
    maxDiscountPercent: maxDiscountPercent === null ? "" : formatDecimal(maxDiscountPercent),
  };
}

export default function PricingSettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { business } = useSession();
  const form = useSchemaForm(pricingSettingsSchema, toFormValues(business));
  const { expectedRecord, showStoredRecord } = useExpectedRecord(business, form, toFormValues);
  const [stepIdr, mode] = useWatch({ control: form.control, name: ["stepIdr", "mode"] });
  const mutation = useMutation(savePricingSettings, {
    successMessage: t("pricingSettings.saved"),
    onSuccess: () => navigation.goBack(),
    onError: showStoredRecord,
  });
  const stepOptions = [
    { value: null, label: t("pricingSettings.noRounding") },
    ...ROUNDING_STEPS_IDR.map((value) => ({ value, label: formatRupiah(value) })),
  ];
  const modeOptions = ROUNDING_MODES.map((value) => ({
    value,
    label: t(`pricingSettings.modes.${value}`),
  }));
  const roundingIdr = calculateRounding(EXAMPLE_TOTAL_IDR, stepIdr && { stepIdr, mode });

  return (
    <FormScreen
      title={t("pricingSettings.title")}
      form={form}
      mutation={mutation}
      submitLabel={t("pricingSettings.save")}
      onSubmit={(values) => mutation.run({ ...values, expectedRecord })}
    >
      <FormField
        form={form}
        name="stepIdr"
        as={SegmentedControl}
        label={t("pricingSettings.step")}
        options={stepOptions}
      />
      {stepIdr !== null && (
        <FormField
          form={form}
          name="mode"
          as={SegmentedControl}
          label={t("pricingSettings.mode")}
          options={modeOptions}
        />
      )}
      <Field hint={t("pricingSettings.roundingHint")}>
        <Card>
          <DetailRow label={t("pricingSettings.example")} value={formatRupiah(EXAMPLE_TOTAL_IDR)} />
          <DetailRow label={t("orders.form.rounding")} value={formatRupiah(roundingIdr)} />
          <Divider isDashed />
          <DetailRow
            isTotal
            label={t("common.total")}
            value={formatRupiah(EXAMPLE_TOTAL_IDR + roundingIdr)}
          />
        </Card>
      </Field>
      <FormField
        form={form}
        name="maxDiscountPercent"
        label={t("pricingSettings.maxDiscount")}
        hint={t("pricingSettings.maxDiscountHint")}
        placeholder={t("pricingSettings.noLimit")}
        suffix="%"
        keyboardType="decimal-pad"
      />
    </FormScreen>
  );
}
