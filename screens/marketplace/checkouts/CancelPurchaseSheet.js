import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import { useCancelPurchase } from "../../../hooks/useCheckouts.js";

export default function CancelPurchaseSheet({ checkout: { id, sellerName, totalIdr }, onClose }) {
  const { t } = useTranslation();
  const cancelPurchase = useCancelPurchase({
    successMessage: t("checkouts.cancelled"),
    onSuccess: onClose,
  });

  return (
    <ConfirmSheet
      isDestructive
      title={t("checkouts.cancelTitle")}
      message={t("checkouts.cancelMessage", { sellerName, totalIdr })}
      confirmLabel={t("checkouts.cancelConfirm")}
      cancelLabel={t("checkouts.keep")}
      mutation={cancelPurchase}
      onConfirm={() => cancelPurchase.run(id)}
      onClose={onClose}
    />
  );
}
