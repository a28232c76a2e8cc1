import { useTranslation } from "react-i18next";
import StatusBadge from "../../components/StatusBadge.js";

const STATUS_STYLES = {
  unassigned: { tone: "warning", icon: "person-add" },
  assigned: { tone: "neutral", icon: "person" },
  en_route: { tone: "primary", icon: "bicycle" },
  done: { tone: "success", icon: "checkmark-circle" },
  failed: { tone: "danger", icon: "alert-circle" },
  cancelled: { tone: "neutral", icon: "close-circle" },
};

export default function DeliveryStatusBadge({ delivery: { kind, status } }) {
  const { t } = useTranslation();
  const label =
    status === "done" ? t(`deliveries.done.${kind}`) : t(`deliveries.statuses.${status}`);
  return <StatusBadge label={label} {...STATUS_STYLES[status]} />;
}
