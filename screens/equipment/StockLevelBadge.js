import { useTranslation } from "react-i18next";
import StatusBadge from "../../components/StatusBadge.js";

export default function StockLevelBadge({ item: { qty, isLow } }) {
  const { t } = useTranslation();
  if (qty === 0)
    return <StatusBadge tone="danger" icon="close-circle" label={t("stock.levels.empty")} />;
  if (isLow)
    return <StatusBadge tone="danger" icon="trending-down" label={t("stock.levels.low")} />;
  return (
    <StatusBadge tone="success" icon="checkmark-circle" label={t("stock.levels.sufficient")} />
  );
}
