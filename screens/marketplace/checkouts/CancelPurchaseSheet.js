import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import { cancelPurchase } from "../../../data/marketplace/checkouts.js";
import { useMutation } from "../../../hooks/useMutation.js";

export default function CancelPurchaseSheet({ checkout: { id, sellerName, totalIdr }, onClose }) {
  const { t } = useTranslation();
  const mutation = useMutation(cancelPurchase, {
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
      mutation={mutation}
      onConfirm={() => mutation.run(id)}
      onClose={onClose}
    />
  );
}
