import { useTranslation } from "react-i18next";
import ListRow from "../../components/ListRow.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import DeliveryStatusBadge from "./DeliveryStatusBadge.js";

export default function FinishedDeliveryRow({ delivery }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { customerName, orderCode, statusChangedAt, status, failureReason, balanceIdr } = delivery;
  const subtitleParts = [orderCode, formatDate(statusChangedAt, "time"), failureReason];

  return (
    <ListRow
      title={customerName}
      subtitle={subtitleParts.filter(Boolean).join(" · ")}
      value={status === "done" && balanceIdr > 0 && t("deliveries.balance", { balanceIdr })}
      valueTone="warning"
      trailing={<DeliveryStatusBadge delivery={delivery} />}
    />
  );
}
