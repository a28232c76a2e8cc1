import { useTranslation } from "react-i18next";
import ReasonSheet from "../../../components/ReasonSheet.js";
import { useCancelOrder } from "../../../hooks/useOrderMutations.js";
import RefundDueBanner from "../../payments/RefundDueBanner.js";

export default function CancelOrderSheet({ order, onClose }) {
  const { t } = useTranslation();
  const cancelOrder = useCancelOrder({
    successMessage: t("orders.cancellation.done", { code: order.code }),
    onSuccess: onClose,
  });

  return (
    <ReasonSheet
      title={t("orders.cancellation.title", { code: order.code })}
      message={t("orders.cancellation.message", { name: order.customerName })}
      confirmLabel={t("orders.cancellation.action")}
      mutation={cancelOrder}
      onConfirm={(reason) => cancelOrder.run({ orderId: order.id, reason })}
      onClose={onClose}
    >
      <RefundDueBanner refundDueIdr={order.paidIdr} />
    </ReasonSheet>
  );
}
