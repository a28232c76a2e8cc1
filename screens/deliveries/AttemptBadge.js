import { useTranslation } from "react-i18next";
import StatusBadge from "../../components/StatusBadge.js";
import DeliveryStatusBadge from "./DeliveryStatusBadge.js";

export default function AttemptBadge({ kind, outcome }) {
  const { t } = useTranslation();
  return ["reassigned", "released"].includes(outcome) ? (
    <StatusBadge icon="swap-horizontal" label={t("deliveries.reassigned")} />
  ) : (
    <DeliveryStatusBadge delivery={{ kind, status: outcome }} />
  );
}
