import { useState } from "react";
import { useTranslation } from "react-i18next";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import { changeStock } from "../../data/equipment/stock.js";
import { createStockChangeSchema } from "../../domain/equipment/stock.js";
import { useDocumentId } from "../../hooks/useDocumentId.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import StockQuantityFields from "./StockQuantityFields.js";

/** `kind` is "use" or "correct". */
export default function StockAdjustmentSheet({ item, kind, onClose }) {
  const { t } = useTranslation();
  const logId = useDocumentId();
  const [expectedQty, setExpectedQty] = useState(item.qty);
  const form = useSchemaForm(createStockChangeSchema(kind, item.unit), { qty: "", note: "" });
  const mutation = useMutation(changeStock, {
    successMessage: t("stock.changed"),
    onSuccess: onClose,
    onError({ code, details }) {
      if (code === "stock/changed") setExpectedQty(details.qty);
    },
  });

  return (
    <FormSheet
      title={t(`stock.changeTitles.${kind}`)}
      form={form}
      mutation={mutation}
      submitLabel={t("stock.saveChange")}
      onSubmit={(values) => mutation.run({ logId, itemId: item.id, kind, expectedQty, ...values })}
      onClose={onClose}
    >
      <StockQuantityFields form={form} item={item} kind={kind} />
      <FormField
        form={form}
        name="note"
        label={kind === "correct" ? t("common.reason") : t("stock.optionalNote")}
      />
    </FormSheet>
  );
}
