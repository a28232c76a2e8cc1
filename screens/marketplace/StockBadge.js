import { useTranslation } from "react-i18next";
import StatusBadge from "../../components/StatusBadge.js";

export const LOW_STOCK_COUNT = 5;

export default function StockBadge({ stock }) {
  const { t } = useTranslation();

  if (stock === 0) return <StatusBadge tone="danger" label={t("marketplace.soldOut")} />;
  if (stock <= LOW_STOCK_COUNT) {
    return <StatusBadge tone="warning" label={t("marketplace.lowStock", { stock })} />;
  }
  return <StatusBadge tone="success" label={t("marketplace.stock", { stock })} />;
}
