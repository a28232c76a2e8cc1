import { useTranslation } from "react-i18next";
import RecordScreen from "../../components/RecordScreen.js";
import Text from "../../components/Text.js";
import { formatQuantity } from "../../domain/quantity.js";
import { useEquipmentRecord } from "../../hooks/useEquipment.js";
import EquipmentDetail from "./EquipmentDetail.js";
import { STOCK_CHANGE_STYLES } from "./equipmentDisplay.js";
import EquipmentLogRow from "./EquipmentLogRow.js";
import StockItemOverview from "./StockItemOverview.js";

export default function StockItemDetailScreen({ route }) {
  const { t } = useTranslation();
  const target = { collection: "stockItems", id: route.params.itemId };
  const result = useEquipmentRecord(target);

  function renderLog(log) {
    const { branchId, unit } = result.data;
    return (
      <EquipmentLogRow
        log={log}
        branchId={branchId}
        title={t(`stock.logKinds.${log.kind}`)}
        value={(log.deltaQty < 0 ? "−" : "+") + formatQuantity(Math.abs(log.deltaQty), unit)}
        valueTone={log.deltaQty > 0 ? "success" : "default"}
        trailing={
          <Text variant="caption" tone="secondary">
            {t("stock.remaining", { quantity: formatQuantity(log.qty, unit) })}
          </Text>
        }
        {...STOCK_CHANGE_STYLES[log.kind]}
      />
    );
  }

  return (
    <RecordScreen title={t("stock.title")} result={result}>
      {(item) => (
        <EquipmentDetail
          title={t("stock.title")}
          target={target}
          name={item.name}
          renderLog={renderLog}
        >
          <StockItemOverview item={item} />
        </EquipmentDetail>
      )}
    </RecordScreen>
  );
}
