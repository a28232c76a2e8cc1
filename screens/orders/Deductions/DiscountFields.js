import { useState } from "react";
import { useTranslation } from "react-i18next";
import AmountInput from "../../../components/AmountInput.js";
import ChipGroup from "../../../components/ChipGroup.js";
import FormField from "../../../components/FormField.js";
import SegmentedControl from "../../../components/SegmentedControl.js";
import { calculatePercentage } from "../../../domain/orders/discount.js";

const PERCENT_PRESETS = [5, 10, 15, 20];

/** Edits one of `form`'s fields "discountIdr" and "discountPercent". A null `limitIdr` is no limit. */
export default function DiscountFields({ form, subtotalIdr, limitIdr }) {
  const { t } = useTranslation();
  const [fieldName, setFieldName] = useState(
    form.getValues("discountPercent") ? "discountPercent" : "discountIdr",
  );
  const hint = limitIdr === null ? undefined : t("corrections.deductions.limit", { limitIdr });
  const presets = PERCENT_PRESETS.filter(
    (percent) => limitIdr === null || calculatePercentage(subtotalIdr, percent) <= limitIdr,
  ).map((percent) => ({ value: String(percent), label: `${percent}%` }));

  function selectField(name) {
    if (name === fieldName) return;
    form.setValue(fieldName, "", { shouldDirty: true, shouldValidate: true });
    setFieldName(name);
  }

  return (
    <>
      <SegmentedControl
        options={[
          { value: "discountIdr", label: t("corrections.deductions.amount") },
          { value: "discountPercent", label: t("corrections.deductions.percent") },
        ]}
        value={fieldName}
        onChange={selectField}
      />
      {fieldName === "discountIdr" && (
        <FormField
          form={form}
          name="discountIdr"
          as={AmountInput}
          label={t("orders.deductions.discount")}
          hint={hint}
        />
      )}
      {fieldName === "discountPercent" && (
        <FormField
          form={form}
          name="discountPercent"
          label={t("orders.deductions.discount")}
          hint={hint}
          suffix="%"
          placeholder="0"
          keyboardType="decimal-pad"
        />
      )}
      {fieldName === "discountPercent" && presets.length > 0 && (
        <FormField
          form={form}
          name="discountPercent"
          as={ChipGroup}
          layout="fill"
          options={presets}
          error={null}
        />
      )}
    </>
  );
}
