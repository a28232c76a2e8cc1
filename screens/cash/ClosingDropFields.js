import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import AmountInput from "../../components/AmountInput.js";
import Banner from "../../components/Banner.js";
import FormField from "../../components/FormField.js";
import SegmentedControl from "../../components/SegmentedControl.js";
import { sessionClosingSchema } from "../../domain/cash/cashSessionSchemas.js";
import { formatRupiah } from "../../domain/money.js";

/** Asks how much of the counted cash stays. The form's `remainderIdr` is null when all of it does. */
export default function ClosingDropFields({ form, openingIdr }) {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control });
  const hasDrop = values.remainderIdr !== null;
  const { data: closing } = sessionClosingSchema.safeParse(values);
  const options = [
    { value: false, label: t("cashRemainders.allStays") },
    { value: true, label: t("cashDrops.toOwner") },
  ];
  const presets = [
    { amountIdr: 0, label: t("cashRemainders.dropAll") },
    ...(openingIdr > 0 ? [{ amountIdr: openingIdr, label: t("cashRemainders.keepOpening") }] : []),
  ];

  return (
    <>
      <SegmentedControl
        label={t("cashRemainders.question")}
        hint={!hasDrop && t("cashRemainders.allStaysHint")}
        options={options}
        value={hasDrop}
        onChange={(value) =>
          form.setValue("remainderIdr", value ? (values.remainderIdr ?? "") : null)
        }
      />
      {hasDrop && (
        <FormField
          form={form}
          name="remainderIdr"
          as={AmountInput}
          label={t("cashRemainders.amount")}
          presets={presets}
        />
      )}
      {hasDrop && closing && (
        <Banner
          icon="cash-outline"
          title={t("cashDrops.dropped")}
          value={formatRupiah(closing.closingCountIdr - closing.remainderIdr)}
        />
      )}
    </>
  );
}
