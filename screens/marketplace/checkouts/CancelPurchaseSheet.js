import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import { cancelPurchase } from "../../../data/marketplace/checkouts.js";
import { useErrorToast } from "../../../hooks/useErrorMessage.js";
import { useMutation } from "../../../hooks/useMutation.js";

export default function CancelPurchaseSheet({ checkout: { id, sellerName, totalIdr }, onClose }) {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const mutation = useMutation(cancelPurchase, {
    successMessage: t("checkouts.cancelled"),
    onSuccess: onClose,
    // The paid checkout's screen has no such sheet, so the error needs a toast.
    onError: (error) => error.code === "checkout/already-paid" && showErrorToast(error),
  });

  return (
    <ConfirmSheet
      isDestructive
      title={t("checkouts.cancelTitle")}
      message={t("checkouts.cancelMessage", { sellerName, totalIdr })}
      confirmLabel={t("checkouts.cancelConfirm")}
      cancelLabel={t("checkouts.keep")}
      mutation={mutation}
      onConfirm={() => mutation.run(id)}
      onClose={onClose}
    />
  );
}
