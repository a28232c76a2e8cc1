import { useTranslation } from "react-i18next";
import StatusBadge from "../../components/StatusBadge.js";
import { describePaymentState } from "../../utils/orderDisplay.js";

export default function OrderPaymentBadge({ order }) {
  const { t } = useTranslation();
  if (order.balanceIdr > 0 && order.paidIdr + order.driverHeldIdr === 0) {
    return <StatusBadge tone="danger" label={t("orders.badges.unpaid")} />;
  }
  const paymentState = describePaymentState(t, order);
  return paymentState && <StatusBadge {...paymentState} />;
}
