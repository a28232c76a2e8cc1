import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { servesOrder } from "../../../domain/orders/orderAccess.js";
import { useCanOpenRoute } from "../../../hooks/useCanOpenRoute.js";
import { useSession } from "../../../hooks/useSession.js";

/** Returns `{ label, icon, tone, onPress }` for each related screen that the role can open. */
export function useOrderLinks(order) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canOpenRoute = useCanOpenRoute();
  const { staff } = useSession();
  const { id: orderId, customerId } = order;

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
    canOpenRoute("ComplaintForm") &&
      !order.isOpeningDebt &&
      servesOrder(staff, order) && {
        label: t("orders.detail.complain"),
        icon: "chatbox-ellipses-outline",
        tone: "warning",
        onPress: () => navigation.navigate("ComplaintForm", { orderId }),
      },
  ].filter(Boolean);
}
