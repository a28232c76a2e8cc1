import { useTranslation } from "react-i18next";
import StatusBadge from "../../components/StatusBadge.js";

const STATUS_TONES = { open: "success", closed: "neutral" };

export default function CashSessionBadge({ status, isLeftOpen }) {
  const { t } = useTranslation();

  if (isLeftOpen) return <StatusBadge tone="warning" label={t("cashSession.leftOpen")} />;
  return <StatusBadge tone={STATUS_TONES[status]} label={t(`cashSession.statuses.${status}`)} />;
}
