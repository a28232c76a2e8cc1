import { useTranslation } from "react-i18next";
import ReasonSheet from "../../components/ReasonSheet.js";
import { voidPayment } from "../../data/payments/commands.js";
import { useDocumentId } from "../../hooks/useDocumentId.js";
import { useMutation } from "../../hooks/useMutation.js";

export default function VoidPaymentSheet({ payment, onClose }) {
  const { t } = useTranslation();
  const { amountIdr, method, orderCode } = payment;
  const saveId = useDocumentId();
  const mutation = useMutation(voidPayment, {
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
      onConfirm={(reason) => mutation.run({ saveId, paymentId: payment.id, reason })}
      onClose={onClose}
    />
  );
}
