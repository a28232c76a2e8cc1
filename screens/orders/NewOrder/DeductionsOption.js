import { useState } from "react";
import { useTranslation } from "react-i18next";
import IconTile from "../../../components/IconTile.js";
import ListRow from "../../../components/ListRow.js";
import DeductionsSheet from "./DeductionsSheet.js";

/** The limits depend on the subtotal, so the sheet opens only once `form`'s lines are valid. */
export default function DeductionsOption({ form, customer, deductions, onChange }) {
  const { t } = useTranslation();
  const [validLines, setValidLines] = useState(null);
  const { discountIdr, pointsRedeemed, reward } = deductions;
  const summaryParts = [
    discountIdr > 0 && t("orders.deductions.discountSummary", { discountIdr }),
    pointsRedeemed > 0 && t("orders.points", { count: pointsRedeemed }),
    reward?.name,
  ];

  return (
    <>
      <ListRow
        leading={<IconTile icon="pricetag-outline" tone="warning" />}
        title={t("orders.deductions.title")}
        subtitle={summaryParts.filter(Boolean).join(" · ") || t("orders.deductions.unset")}
        onPress={form.handleSubmit(({ lines }) => setValidLines(lines))}
      />
      {validLines && (
        <DeductionsSheet
          lines={validLines}
          customer={customer}
          deductions={deductions}
          onChange={onChange}
          onClose={() => setValidLines(null)}
        />
      )}
    </>
  );
}
