import { useEffect } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import FormField from "../../components/FormField.js";
import QueryView from "../../components/QueryView.js";
import { toLineDraft } from "../../domain/orders/lineDraft.js";
import { formatQuantity, UNIT_SYMBOLS } from "../../domain/quantity.js";
import { useOrder } from "../../hooks/orders/useOrders.js";

/** Edits `form`'s field "lines": how much of each line of the order is washed again. */
export default function RewashFields({ form, orderId }) {
  const { t } = useTranslation();
  const order = useOrder(orderId);
  const { fields, replace } = useFieldArray({ control: form.control, name: "lines" });
  const missingLines = fields.length === 0 ? order.data?.lines : undefined;

  useEffect(() => {
    if (missingLines?.length > 0) replace(missingLines.map(toLineDraft));
  }, [missingLines, replace]);

  return (
    <QueryView result={order} skeletonHeights={[76]}>
      {() =>
        fields.map(({ id, terms: { name, measuredQty, unit } }, index) => (
          <FormField
            key={id}
            form={form}
            name={`lines.${index}.quantityText`}
            label={t("complaints.rewash.line", {
              name,
              quantity: formatQuantity(measuredQty, unit),
            })}
            placeholder="0"
            suffix={UNIT_SYMBOLS[unit]}
            keyboardType={unit === "pcs" ? "number-pad" : "decimal-pad"}
            selectTextOnFocus
          />
        ))
      }
    </QueryView>
  );
}
