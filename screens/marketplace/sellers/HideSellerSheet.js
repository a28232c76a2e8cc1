import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import { hideSeller } from "../../../data/marketplace/hiddenSellers.js";
import { useMutation } from "../../../hooks/useMutation.js";

export default function HideSellerSheet({ product: { sellerBusinessId, sellerName }, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useMutation(hideSeller, {
    successMessage: t("hiddenSellers.hidden", { sellerName }),
    onSuccess() {
      onClose();
      navigation.goBack();
    },
  });

  return (
    <ConfirmSheet
      title={t("hiddenSellers.hideTitle", { sellerName })}
      message={t("hiddenSellers.hideMessage")}
      confirmLabel={t("hiddenSellers.hideConfirm")}
      mutation={mutation}
      onConfirm={() => mutation.run({ sellerBusinessId, sellerName })}
      onClose={onClose}
    />
  );
}
