import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import FormField from "../../components/FormField.js";
import { formatStockQuantity } from "../../domain/equipment/stockQuantity.js";

/** The current stock of `item`, and `form`'s `qty`. `kind` is "receive", "use" or "correct". */
export default function StockQuantityFields({ form, item, kind }) {
  const { t } = useTranslation();

  return (
    <>
      <Banner
        icon="cube-outline"
        title={item.name}
        message={t("stock.current")}
        value={formatStockQuantity(item.qty, item.unit)}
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
    </>
  );
}
