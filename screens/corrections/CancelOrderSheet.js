import { useTranslation } from "react-i18next";
import ReasonSheet from "../../components/ReasonSheet.js";
import { cancelOrder } from "../../data/orders/commands.js";
import { getDepositPaid } from "../../domain/prepaid/orderChanges.js";
import { useConfirmedOrder } from "../../hooks/orders/useConfirmedOrder.js";
import { useOrderMutation } from "../../hooks/orders/useOrderMutations.js";
import RefundDueBanner from "../payments/RefundDueBanner.js";
import PrepaidReturnNotice from "../prepaid/order/PrepaidReturnNotice.js";
import NegativePointsNotice from "./NegativePointsNotice.js";

export default function CancelOrderSheet({ order: liveOrder, onClose }) {
  const { t } = useTranslation();
  const mutation = useOrderMutation(cancelOrder, liveOrder, {
    getAmount: () => liveOrder.totalIdr,
    successMessage: t("orders.cancellation.done", { code: liveOrder.code }),
    onSuccess: onClose,
  });
  const order = useConfirmedOrder(liveOrder, mutation.error);
  const { depositPaidIdr } = getDepositPaid(order);

  return (
    <ReasonSheet
      title={t("orders.cancellation.title", { code: order.code })}
      message={t("orders.cancellation.message", { name: order.customerName })}
      confirmLabel={t("orders.cancellation.action")}
      mutation={mutation}
      onConfirm={(reason) =>
        mutation.run({ orderId: order.id, expectedRevision: order.revision, reason })
      }
      onClose={onClose}
    >
      <PrepaidReturnNotice
        customerName={order.customerName}
        depositIdr={depositPaidIdr}
        lines={order.lines}
      />
      <RefundDueBanner refundDueIdr={order.paidIdr - depositPaidIdr} />
      <NegativePointsNotice order={order} isSaving={mutation.isPending} />
    </ReasonSheet>
  );
}
