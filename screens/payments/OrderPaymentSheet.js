import { useState } from "react";
import { useTranslation } from "react-i18next";
import Text from "../../components/Text.js";
import { usePayOrders } from "../../hooks/usePayments.js";
import { showToast } from "../../hooks/useToastStore.js";
import PaymentResultSheet from "./PaymentResultSheet.js";
import PaymentSheet from "./PaymentSheet.js";

/** Takes a payment on `order`. Change stays on screen until the cashier has counted it out. */
export default function OrderPaymentSheet({ order, isHandover = false, secondaryAction, onClose }) {
  const { t } = useTranslation();
  const [result, setResult] = useState(null);

  function describeHandover({ deliveredCode }) {
    return deliveredCode && t("payments.handover.done", { code: deliveredCode });
  }

  const payOrders = usePayOrders(order.customerId, {
    onSuccess(newResult) {
      const { amountIdr, changeIdr, settlementError, handoverError } = newResult;
      if (changeIdr > 0 || settlementError || handoverError) {
        setResult(newResult);
      } else {
        showToast(describeHandover(newResult) ?? t("payments.received", { amountIdr }));
        onClose();
      }
    },
  });

  if (result) {
    const message = describeHandover(result) ?? order.customerName;
    return <PaymentResultSheet result={result} message={message} onClose={onClose} />;
  }

  return (
    <PaymentSheet
      title={
        <>
          {t("payments.orderTitle", { code: order.code })}
          <Text tone="secondary">{`\n${order.customerName}`}</Text>
        </>
      }
      balanceIdr={order.balanceIdr}
      branchId={order.branchId}
      mutation={payOrders}
      submitLabel={isHandover ? t("payments.handover.pay") : t("payments.save")}
      secondaryAction={secondaryAction}
      onSubmit={(tender) =>
        payOrders.run({ paymentId: payOrders.documentId, orders: [order], tender, isHandover })
      }
      onClose={onClose}
    />
  );
}
