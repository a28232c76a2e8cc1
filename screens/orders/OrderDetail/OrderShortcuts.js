import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ShortcutGrid from "../../../components/ShortcutGrid.js";
import { canAdvanceOrder } from "../../../domain/orders/orderActions.js";
import { canActInBranch } from "../../../domain/roles.js";
import { usePrintOrderReceipt } from "../../../hooks/receipts/useOrderReceipt.js";
import { useCanOpenRoute } from "../../../hooks/useCanOpenRoute.js";
import { useSession } from "../../../hooks/useSession.js";
import MessageSheet from "../../messages/MessageSheet.js";
import SendTransferSheet from "../../transfers/SendTransferSheet.js";
import { useOrderLinks } from "./useOrderLinks.js";

const SHORTCUT_COUNT = 4;

/** One row of the actions that apply to `order`. Links to related screens fill the remainder. */
export default function OrderShortcuts({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canOpenRoute = useCanOpenRoute();
  const { staff, branches } = useSession();
  const links = useOrderLinks(order);
  const printReceipt = usePrintOrderReceipt(order.id);
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const isOwnBranch = canActInBranch(staff, order.branchId);

  const shortcuts = [
    {
      label: t("orders.detail.print"),
      icon: "print-outline",
      tone: "primary",
      onPress: printReceipt.print,
    },
    isOwnBranch &&
      order.status !== "cancelled" && {
        label: t("orders.detail.notify"),
        icon: "logo-whatsapp",
        tone: "success",
        onPress: () => setSheetName("message"),
      },
    branches.length > 1 &&
      canAdvanceOrder(staff, order) && {
        label: t("orders.detail.transfer"),
        icon: "swap-horizontal",
        tone: "violet",
        onPress: () => setSheetName("transfer"),
      },
    isOwnBranch &&
      canOpenRoute("ComplaintForm") && {
        label: t("orders.detail.complain"),
        icon: "chatbox-ellipses-outline",
        tone: "warning",
        onPress: () => navigation.navigate("ComplaintForm", { orderId: order.id }),
      },
    ...links,
  ];

  return (
    <>
      <ShortcutGrid shortcuts={shortcuts.filter(Boolean).slice(0, SHORTCUT_COUNT)} />
      {sheetName === "message" && <MessageSheet order={order} onClose={closeSheet} />}
      {sheetName === "transfer" && <SendTransferSheet orders={[order]} onClose={closeSheet} />}
    </>
  );
}
