import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import { formatRupiah } from "../../../domain/money.js";
import { useFormatters } from "../../../hooks/useFormatters.js";

export default function HeldCashList({ deliveries, header, onPress }) {
  const { formatDate } = useFormatters();

  return (
    <ListCard>
      {header}
      {deliveries.map(({ id, customerName, orderCode, statusChangedAt, heldIdr }) => (
        <ListRow
          key={id}
          title={customerName}
          subtitle={`${orderCode} · ${formatDate(statusChangedAt, "dayMonthTime")}`}
          value={formatRupiah(heldIdr)}
          onPress={onPress && (() => onPress(id))}
        />
      ))}
    </ListCard>
  );
}
