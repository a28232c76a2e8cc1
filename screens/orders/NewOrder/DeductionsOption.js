import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePackageUse } from "../../prepaid/order/PackageUseProvider.js";
import DeductionsSheet from "../Deductions/DeductionsSheet.js";
import { formatDeductions } from "../Deductions/formatDeductions.js";
import OptionTile from "./OptionTile.js";

/** The limits depend on the subtotal, so the sheet opens only once `form`'s lines are valid. */
export default function DeductionsOption({ form, customer, deductions, onChange }) {
  const { t } = useTranslation();
  const { applyPackages } = usePackageUse();
  const [validLines, setValidLines] = useState(null);

  return (
    <>
      <OptionTile
        icon="pricetag-outline"
        title={t("orders.form.options.deductions")}
        accessibilityLabel={t("orders.deductions.title")}
        summary={formatDeductions(t, deductions)}
        onPress={form.handleSubmit(({ lines }) => setValidLines(lines))}
      />
      {validLines && (
        <DeductionsSheet
          lines={applyPackages(validLines)}
          customer={customer}
          deductions={deductions}
          onChange={onChange}
          onClose={() => setValidLines(null)}
        />
      )}
    </>
  );
}
