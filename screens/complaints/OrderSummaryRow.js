import { useTranslation } from "react-i18next";
import Avatar from "../../components/Avatar.js";
import ListRow from "../../components/ListRow.js";
import { formatLineSummary } from "../../domain/orders/lineSummary.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import OrderStatusBadge from "../orders/OrderStatusBadge.js";

export default function OrderSummaryRow({ order, onPress }) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const { code, customerName, createdAt, lines, status, isUnweighed } = order;
  const contents = isUnweighed ? t("weighing.pending") : formatLineSummary(lines);
  return (
    <ListRow
      leading={<Avatar name={customerName} />}
      title={customerName}
      subtitle={`${code} · ${formatRelativeDay(createdAt)}\n${contents}`}
      trailing={<OrderStatusBadge status={status} />}
      onPress={onPress}
    />
  );
}
