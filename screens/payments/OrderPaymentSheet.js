import { useState } from "react";
import { useTranslation } from "react-i18next";
import { handOverOrder } from "../../data/orders/orderUpdates.js";
import { getHandoverWarnings } from "../../domain/orders/handover.js";
import { usePayOrders } from "../../hooks/payments/usePayOrders.js";
import { useMutation } from "../../hooks/useMutation.js";
import { showToast } from "../../hooks/useToastStore.js";
import BalanceBanner from "./BalanceBanner.js";
import PaymentResultSheet from "./PaymentResultSheet.js";
import PaymentSheet from "./PaymentSheet.js";

/** Change, a failed step and a handover that leaves a balance stay on screen, unlike a toast. */
function requiresAcknowledgement(result) {
  const { changeIdr, surplusIdr, balanceIdr, deliveredCode, handoverError } = result;
  return Boolean(changeIdr > 0 || surplusIdr || handoverError || (deliveredCode && balanceIdr > 0));
}

export default function OrderPaymentSheet({ order, isHandover = false, secondaryAction, onClose }) {
  const { t } = useTranslation();
  const [result, setResult] = useState(null);

  function describeHandover({ deliveredCode }) {
    return deliveredCode && t("payments.handover.done", { code: deliveredCode });
  }

  function showResult(newResult) {
    const { amountIdr } = newResult;
    if (requiresAcknowledgement(newResult)) {
      setResult(newResult);
    } else {
      showToast(describeHandover(newResult) ?? t("payments.received", { amountIdr }));
      onClose();
    }
  }

  // The payment is stored by now, so a failed handover is part of the result.
  const handover = useMutation(handOverOrder, {
    onSuccess: (_, { payment }) => showResult({ ...payment, deliveredCode: order.code }),
    onError: (handoverError, { payment }) => showResult({ ...payment, handoverError }),
  });
  const payOrder = usePayOrders([order], {
    onSuccess(payment) {
      const confirmedWarnings = getHandoverWarnings(order);
      if (isHandover) handover.run({ orderId: order.id, confirmedWarnings, payment });
      else showResult(payment);
    },
  });

  if (result) {
    const message = describeHandover(result) ?? order.customerName;
    return (
      <PaymentResultSheet result={result} message={message} onClose={onClose}>
        <BalanceBanner balanceIdr={result.balanceIdr ?? 0} />
      </PaymentResultSheet>
    );
  }

  return (
    <PaymentSheet
      title={order.code}
      subtitle={order.customerName}
      balanceIdr={order.balanceIdr}
      branchId={order.branchId}
      customerId={order.customerId}
      mutation={{ ...payOrder, isPending: payOrder.isPending || handover.isPending }}
      submitLabel={isHandover ? t("payments.handover.pay") : t("payments.save")}
      secondaryAction={secondaryAction}
      onSubmit={payOrder.run}
      onClose={onClose}
    />
  );
}
