import { useTranslation } from "react-i18next";
import RecordScreen from "../../components/RecordScreen.js";
import Text from "../../components/Text.js";
import { setStockItemArchived } from "../../data/equipment/stock.js";
import { formatStockQuantity } from "../../domain/equipment/stockQuantity.js";
import { useEquipmentRecord } from "../../hooks/equipment/useEquipment.js";
import EquipmentDetail from "./EquipmentDetail.js";
import { STOCK_LOG_STYLES } from "./equipmentDisplay.js";
import StockItemOverview from "./StockItemOverview.js";

export default function StockItemDetailScreen({ route }) {
  const { t } = useTranslation();
  const target = { collection: "stockItems", id: route.params.itemId };
  const result = useEquipmentRecord(target);

  function describeLog({ kind, qty, deltaQty }) {
    const { unit } = result.data;
    return {
      ...STOCK_LOG_STYLES[kind],
      title: t(`stock.logKinds.${kind}`),
      value: (deltaQty < 0 ? "−" : "+") + formatStockQuantity(Math.abs(deltaQty), unit),
      valueTone: deltaQty > 0 ? "success" : "default",
      trailing: (
        <Text variant="caption" tone="secondary">
          {t("stock.remaining", { quantity: formatStockQuantity(qty, unit) })}
        </Text>
      ),
    };
  }

  return (
    <RecordScreen title={t("stock.title")} result={result}>
      {(item) => (
        <EquipmentDetail
          title={t("stock.title")}
          target={target}
          record={item}
          describeLog={describeLog}
          archiveCommand={setStockItemArchived}
          archiveWarning={
            item.qty > 0 &&
            t("stock.onHandWarning", { quantity: formatStockQuantity(item.qty, item.unit) })
          }
        >
          <StockItemOverview item={item} />
        </EquipmentDetail>
      )}
    </RecordScreen>
  );
}
