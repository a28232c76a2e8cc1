import { useState } from "react";
import { useTranslation } from "react-i18next";
import AmountInput from "../../components/AmountInput.js";
import FormField from "../../components/FormField.js";
import { calculateCountedCash } from "../../domain/cash/denominations.js";
import ClosingDropFields from "./ClosingDropFields.js";
import DenominationSheet from "./DenominationSheet.js";
import VarianceBanner from "./VarianceBanner.js";

export default function ClosingFields({ form, cashSession, varianceIdr }) {
  const { t } = useTranslation();
  const [denominationCounts, setDenominationCounts] = useState({});
  const [isCounting, setIsCounting] = useState(false);

  function applyCounts(counts) {
    setDenominationCounts(counts);
    form.setValue("closingCountIdr", calculateCountedCash(counts), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      <FormField
        form={form}
        name="closingCountIdr"
        as={AmountInput}
        label={t("cashSession.closingCount")}
        action={{ label: t("denominations.title"), onPress: () => setIsCounting(true) }}
      />
      {varianceIdr !== null && <VarianceBanner varianceIdr={varianceIdr} />}
      <FormField form={form} name="closingNote" label={t("cashSession.closingNote")} />
      <ClosingDropFields form={form} openingIdr={cashSession.openingIdr} />
      {isCounting && (
        <DenominationSheet
          counts={denominationCounts}
          onChange={applyCounts}
          onClose={() => setIsCounting(false)}
        />
      )}
    </>
  );
}
