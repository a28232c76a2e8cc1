import { useTranslation } from "react-i18next";
import StatusBadge from "../../components/StatusBadge.js";

export default function OrderPaymentBadge({ order }) {
  const { t } = useTranslation();
  const { status, paidIdr, balanceIdr, refundDueIdr } = order;

  if (refundDueIdr > 0) {
    return <StatusBadge tone="warning" label={t("orders.badges.refundDue", { refundDueIdr })} />;
  }
  if (status === "cancelled") return null;
  if (balanceIdr === 0) return <StatusBadge tone="success" label={t("orders.badges.paid")} />;
  if (paidIdr === 0) return <StatusBadge tone="danger" label={t("orders.badges.unpaid")} />;
  return <StatusBadge tone="warning" label={t("orders.badges.balance", { balanceIdr })} />;
}
