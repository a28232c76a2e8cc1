import { useState } from "react";
import { useTranslation } from "react-i18next";
import Text from "../../components/Text.js";
import { usePayOrders } from "../../hooks/payments/usePayments.js";
import { showToast } from "../../hooks/useToastStore.js";
import BalanceBanner from "./BalanceBanner.js";
import PaymentResultSheet from "./PaymentResultSheet.js";
import PaymentSheet from "./PaymentSheet.js";

/** Change, a failed step and a handover that leaves a balance stay on screen, unlike a toast. */
function requiresAcknowledgement(result) {
  const { changeIdr, balanceIdr, deliveredCode, handoverError } = result;
  return Boolean(changeIdr > 0 || handoverError || (deliveredCode && balanceIdr > 0));
}

export default function OrderPaymentSheet({ order, isHandover = false, secondaryAction, onClose }) {
  const { t } = useTranslation();
  const [result, setResult] = useState(null);

  function describeHandover({ deliveredCode }) {
    return deliveredCode && t("payments.handover.done", { code: deliveredCode });
  }

  const payOrders = usePayOrders(order.customerId, {
    onSuccess(newResult) {
      const { amountIdr } = newResult;
      if (requiresAcknowledgement(newResult)) {
        setResult(newResult);
      } else {
        showToast(describeHandover(newResult) ?? t("payments.received", { amountIdr }));
        onClose();
      }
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
      title={
        <>
          {order.code}
          <Text tone="secondary">{`\n${order.customerName}`}</Text>
        </>
      }
      balanceIdr={order.balanceIdr}
      branchId={order.branchId}
      mutation={payOrders}
      submitLabel={isHandover ? t("payments.handover.pay") : t("payments.save")}
      secondaryAction={secondaryAction}
      onSubmit={(tender) =>
        payOrders.run({ saveId: payOrders.documentId, orders: [order], tender, isHandover })
      }
      onClose={onClose}
    />
  );
}
