import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import { useDeleteProduct } from "../../../hooks/useProducts.js";

export default function DeleteListingSheet({ product: { id, title }, onDeleted, onClose }) {
  const { t } = useTranslation();
  const deleteProduct = useDeleteProduct({
    successMessage: t("listings.deleted"),
    onSuccess: onDeleted,
  });

  return (
    <ConfirmSheet
      isDestructive
      title={t("listings.deleteTitle")}
      message={t("listings.deleteMessage", { title })}
      confirmLabel={t("listings.delete")}
      mutation={deleteProduct}
      onConfirm={() => deleteProduct.run(id)}
      onClose={onClose}
    />
  );
}
