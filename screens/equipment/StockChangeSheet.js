import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import { changeStock } from "../../data/equipment/stock.js";
import { createStockChangeSchema } from "../../domain/equipment/stock.js";
import { formatQuantity } from "../../domain/quantity.js";
import { useDocumentId } from "../../hooks/useDocumentId.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";

/** `kind` is "receive", "use" or "correct". */
export default function StockChangeSheet({ item, kind, onClose }) {
  const { t } = useTranslation();
  const logId = useDocumentId();
  const form = useSchemaForm(createStockChangeSchema(kind, item.unit), { qty: "", note: "" });
  const mutation = useMutation(changeStock, {
    successMessage: t("stock.changed"),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t(`stock.changeTitles.${kind}`)}
      form={form}
      mutation={mutation}
      submitLabel={t("stock.saveChange")}
      onSubmit={(values) => mutation.run({ logId, itemId: item.id, kind, ...values })}
      onClose={onClose}
    >
      <Banner
        icon="cube-outline"
        title={item.name}
        message={t("stock.current")}
        value={formatQuantity(item.qty, item.unit)}
      />
      <FormField
        form={form}
        name="qty"
        label={t(`stock.quantityLabels.${kind}`)}
        variant="title"
        placeholder={kind === "correct" ? undefined : "0"}
        suffix={item.unit}
        keyboardType="decimal-pad"
        autoFocus
      />
      <FormField
        form={form}
        name="note"
        label={kind === "correct" ? t("common.reason") : t("stock.optionalNote")}
      />
    </FormSheet>
  );
}
