import { useTranslation } from "react-i18next";
import ReasonSheet from "../../components/ReasonSheet.js";
import { cancelOrder } from "../../data/orders/commands.js";
import { getDepositPaid } from "../../domain/prepaid/orderChanges.js";
import { useOrderMutation } from "../../hooks/orders/useOrderMutations.js";
import RefundDueBanner from "../payments/RefundDueBanner.js";
import PrepaidReturnNotice from "../prepaid/order/PrepaidReturnNotice.js";
import NegativePointsNotice from "./NegativePointsNotice.js";

export default function CancelOrderSheet({ order, onClose }) {
  const { t } = useTranslation();
  const { depositPaidIdr } = getDepositPaid(order);
  const mutation = useOrderMutation(cancelOrder, order, {
    getAmount: () => order.totalIdr,
    successMessage: t("orders.cancellation.done", { code: order.code }),
    onSuccess: onClose,
  });

  return (
    <ReasonSheet
      title={t("orders.cancellation.title", { code: order.code })}
      message={t("orders.cancellation.message", { name: order.customerName })}
      confirmLabel={t("orders.cancellation.action")}
      mutation={mutation}
      onConfirm={(reason) => mutation.run({ orderId: order.id, reason })}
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
