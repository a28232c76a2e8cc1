import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import { deleteProduct } from "../../../data/marketplace/products.js";
import { useMutation } from "../../../hooks/useMutation.js";

export default function DeleteListingSheet({ product: { id, title }, onDeleted, onClose }) {
  const { t } = useTranslation();
  const mutation = useMutation(deleteProduct, {
    successMessage: t("listings.deleted"),
    onSuccess: onDeleted,
  });

  return (
    <ConfirmSheet
      isDestructive
      title={t("listings.deleteTitle")}
      message={t("listings.deleteMessage", { title })}
      confirmLabel={t("listings.delete")}
      mutation={mutation}
      onConfirm={() => mutation.run(id)}
      onClose={onClose}
    />
  );
}
