import { useState } from "react";
import { useTranslation } from "react-i18next";
import ShortcutGrid from "../../../components/ShortcutGrid.js";
import { canChangeOrder } from "../../../domain/orders/orderAccess.js";
import { canAdvanceOrder } from "../../../domain/orders/orderActions.js";
import { canActInBranch } from "../../../domain/roles.js";
import { usePrintOrderReceipt } from "../../../hooks/receipts/useOrderReceipt.js";
import { useSession } from "../../../hooks/useSession.js";
import MessageSheet from "../../messages/MessageSheet.js";
import SendTransferSheet from "../../transfers/SendTransferSheet.js";
import PhotoSheet from "./PhotoSheet.js";
import { useOrderLinks } from "./useOrderLinks.js";

const SHORTCUT_COUNT = 4;

/** One row of the actions that apply to `order`. Links to related screens fill the remainder. */
export default function OrderShortcuts({ order }) {
  const { t } = useTranslation();
  const { staff, branches } = useSession();
  const links = useOrderLinks(order);
  const printReceipt = usePrintOrderReceipt(order.id);
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const isOwnBranch = canActInBranch(staff, order.branchId);
  const photoCount = order.photoPaths.length;

  const shortcuts = [
    {
      label: t("orders.detail.print"),
      icon: "print-outline",
      tone: "primary",
      onPress: printReceipt.print,
    },
    isOwnBranch &&
      (order.isOpeningDebt ? order.hasBalance : order.status !== "cancelled") && {
        label: t("orders.detail.notify"),
        icon: "logo-whatsapp",
        tone: "success",
        onPress: () => setSheetName("message"),
      },
    (photoCount > 0 || canChangeOrder(staff, order)) && {
      label: photoCount > 0 ? t("orderDetail.photoCount", { photoCount }) : t("orderDetail.photos"),
      icon: "camera-outline",
      tone: "aqua",
      onPress: () => setSheetName("photos"),
    },
    branches.length > 1 &&
      canAdvanceOrder(staff, order) && {
        label: t("orders.detail.transfer"),
        icon: "swap-horizontal",
        tone: "violet",
        onPress: () => setSheetName("transfer"),
      },
    ...links,
  ];

  return (
    <>
      <ShortcutGrid shortcuts={shortcuts.filter(Boolean).slice(0, SHORTCUT_COUNT)} />
      {sheetName === "message" && <MessageSheet order={order} onClose={closeSheet} />}
      {sheetName === "photos" && <PhotoSheet order={order} onClose={closeSheet} />}
      {sheetName === "transfer" && <SendTransferSheet orders={[order]} onClose={closeSheet} />}
    </>
  );
}
