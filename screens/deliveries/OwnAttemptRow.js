import { useTranslation } from "react-i18next";
import ListRow from "../../components/ListRow.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import AttemptBadge from "./AttemptBadge.js";

export default function OwnAttemptRow({ attempt: { outcome, reason, at, delivery } }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { kind, customerName, orderCode, balanceIdr } = delivery;

  return (
    <ListRow
      title={customerName}
      subtitle={[orderCode, formatDate(at, "time"), reason].filter(Boolean).join(" · ")}
      value={outcome === "done" && balanceIdr > 0 && t("deliveries.balance", { balanceIdr })}
      valueTone="warning"
      trailing={<AttemptBadge kind={kind} outcome={outcome} />}
    />
  );
}
