import { useTranslation } from "react-i18next";
import StatusBadge from "../../components/StatusBadge.js";
import { STATUS_STYLES } from "../../utils/orderDisplay.js";

export default function OrderStatusBadge({ status }) {
  const { t } = useTranslation();
  return <StatusBadge label={t(`orderStatuses.${status}`)} {...STATUS_STYLES[status]} />;
}
