import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useCanOpenRoute } from "../../../hooks/useCanOpenRoute.js";

/** Returns `{ label, icon, tone, onPress }` for each related screen that the role can open. */
export function useOrderLinks({ id: orderId, customerId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canOpenRoute = useCanOpenRoute();

  return [
    {
      label: t("orders.detail.viewReceipt"),
      icon: "receipt-outline",
      tone: "neutral",
      onPress: () => navigation.navigate("Receipt", { orderId }),
    },
    canOpenRoute("CustomerDetail") && {
      label: t("orders.customer.label"),
      icon: "person-outline",
      tone: "aqua",
      onPress: () => navigation.navigate("CustomerDetail", { customerId }),
    },
  ].filter(Boolean);
}
