import { useTranslation } from "react-i18next";
import ReasonSheet from "../../components/ReasonSheet.js";
import { useVoidPayment } from "../../hooks/usePayments.js";

export default function VoidPaymentSheet({ payment, onClose }) {
  const { t } = useTranslation();
  const { amountIdr, method, orderCode } = payment;
  const voidPayment = useVoidPayment({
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
      mutation={voidPayment}
      onConfirm={(reason) => voidPayment.run({ payment, reason })}
      onClose={onClose}
    />
  );
}
