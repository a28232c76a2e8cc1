import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import Sheet from "../../components/Sheet.js";
import SuccessHeader from "../../components/SuccessHeader.js";
import Text from "../../components/Text.js";
import { useDocumentId } from "../../hooks/useDocumentId.js";
import { useRecordPayment } from "../../hooks/useOrderMutations.js";
import { showToast } from "../../hooks/useToastStore.js";
import ChangeBanner from "./ChangeBanner.js";
import PaymentSheet from "./PaymentSheet.js";

/** Takes a payment on `order`. Change stays on screen until the cashier has counted it out. */
export default function OrderPaymentSheet({ order, isHandover = false, secondaryAction, onClose }) {
  const { t } = useTranslation();
  const paymentId = useDocumentId();
  const [savedPayment, setSavedPayment] = useState(null);

  function describePayment({ amountIdr }) {
    return isHandover
      ? t("payments.handover.done", { code: order.code })
      : t("payments.received", { amountIdr });
  }

  const recordPayment = useRecordPayment({
    isHandover,
    onSuccess(payment) {
      if (payment.changeIdr > 0) {
        setSavedPayment(payment);
      } else {
        showToast(describePayment(payment));
        onClose();
      }
    },
  });

  if (savedPayment) {
    return (
      <Sheet
        title={t("payments.title")}
        footer={<Button label={t("common.done")} onPress={onClose} />}
        onClose={onClose}
      >
        <SuccessHeader title={describePayment(savedPayment)} message={order.customerName} />
        <ChangeBanner changeIdr={savedPayment.changeIdr} />
      </Sheet>
    );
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
      mutation={recordPayment}
      submitLabel={isHandover ? t("payments.handover.pay") : t("payments.save")}
      secondaryAction={secondaryAction}
      onSubmit={(tender) => recordPayment.run({ paymentId, orderId: order.id, ...tender })}
      onClose={onClose}
    />
  );
}
