import { useTranslation } from "react-i18next";
import ReasonSheet from "../../components/ReasonSheet.js";
import { voidPayment } from "../../data/payments/commands.js";
import { useOrderMutation } from "../../hooks/orders/useOrderMutations.js";

export default function VoidPaymentSheet({ payment, onClose }) {
  const { t } = useTranslation();
  const { amountIdr, method, orderCode } = payment;
  const order = { id: payment.orderId, code: orderCode, customerName: payment.customerName };
  const mutation = useOrderMutation(voidPayment, order, {
    getAmount: () => amountIdr,
    successMessage: t("payments.void.done", { amountIdr }),
    onSuccess: onClose,
  });

  return (
    <ReasonSheet
      title={t("payments.void.title")}
      message={t("payments.void.message", {
        method: t(`paymentMethods.${method}`),
        amountIdr,
        code: orderCode,
      })}
      confirmLabel={t("payments.void.action")}
      mutation={mutation}
      onConfirm={(reason) => mutation.run({ paymentId: payment.id, reason })}
      onClose={onClose}
    />
  );
}
