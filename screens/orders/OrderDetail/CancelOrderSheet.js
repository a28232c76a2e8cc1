import { useTranslation } from "react-i18next";
import ReasonSheet from "../../../components/ReasonSheet.js";
import { cancelOrder } from "../../../data/orders/commands.js";
import { useDocumentId } from "../../../hooks/useDocumentId.js";
import { useMutation } from "../../../hooks/useMutation.js";
import RefundDueBanner from "../../payments/RefundDueBanner.js";

export default function CancelOrderSheet({ order, onClose }) {
  const { t } = useTranslation();
  const saveId = useDocumentId();
  const mutation = useMutation(cancelOrder, {
    successMessage: t("orders.cancellation.done", { code: order.code }),
    onSuccess: onClose,
  });

  return (
    <ReasonSheet
      title={t("orders.cancellation.title", { code: order.code })}
      message={t("orders.cancellation.message", { name: order.customerName })}
      confirmLabel={t("orders.cancellation.action")}
      mutation={mutation}
      onConfirm={(reason) => mutation.run({ saveId, orderId: order.id, reason })}
      onClose={onClose}
    >
      <RefundDueBanner refundDueIdr={order.paidIdr} />
    </ReasonSheet>
  );
}
