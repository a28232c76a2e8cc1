import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { showToast } from "../../../hooks/useToastStore.js";

/** Returns `redirectToReceipt(paymentId)`, which replaces the screen that recorded the payment. */
export function useReceiptRedirect() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (paymentId) => {
    // An admin who left during the save needs the confirmation, or may record the payment again.
    if (navigation.isFocused()) navigation.replace("CommunityReceipt", { paymentId, isNew: true });
    else showToast(t("community.payments.recorded"));
  };
}
