import Avatar from "../../components/Avatar.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import { formatLineSummary } from "../../domain/orders/lineSummary.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import OrderStatusBadge from "../orders/OrderStatusBadge.js";

export default function OrderSummaryCard({ order, onPress }) {
  const { formatRelativeDay } = useFormatters();
  const { code, customerName, createdAt, lines, status } = order;
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={customerName} />}
        title={customerName}
        subtitle={`${code} · ${formatRelativeDay(createdAt)}\n${formatLineSummary(lines)}`}
        trailing={<OrderStatusBadge status={status} />}
        onPress={onPress}
      />
    </ListCard>
  );
}
