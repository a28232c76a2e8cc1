import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ActionSheet from "../../../components/ActionSheet.js";
import IconButton from "../../../components/IconButton.js";
import {
  canCancelOrder,
  canCorrectOrder,
  listVoidablePayments,
} from "../../../domain/orders/orderActions.js";
import { useOwnCashSession } from "../../../hooks/cash/useCashSessions.js";
import { useSession } from "../../../hooks/useSession.js";
import VoidPaymentSheet from "../../payments/VoidPaymentSheet.js";
import CancelOrderSheet from "./CancelOrderSheet.js";
import { useOrderLinks } from "./useOrderLinks.js";

export default function OrderMenuButton({ order, payments = [] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const links = useOrderLinks(order);
  const { staff } = useSession();
  const openSessionId = useOwnCashSession().data?.id;
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  const voidActions = listVoidablePayments({ staff, order, payments, openSessionId }).map(
    (payment) => ({
      label: t("payments.void.named", {
        method: t(`paymentMethods.${payment.method}`),
        amountIdr: payment.amountIdr,
      }),
      icon: "arrow-undo-outline",
      tone: "warning",
      onPress: () => setSheet({ name: "void", payment }),
    }),
  );
  const actions = [
    ...links,
    canCorrectOrder(staff, order) && {
      label: t("orders.correction.title"),
      description: t("orders.correction.hint"),
      icon: "create-outline",
      tone: "violet",
      onPress: () => navigation.navigate("OrderCorrection", { orderId: order.id }),
    },
    // Payments of the same method and amount are interchangeable, so they share one entry.
    ...new Map(voidActions.map((action) => [action.label, action])).values(),
    canCancelOrder(staff, order) && {
      label: t("orders.cancellation.action"),
      icon: "close-circle-outline",
      tone: "danger",
      onPress: () => setSheet({ name: "cancel" }),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("orders.detail.more")}
        onPress={() => setSheet({ name: "menu" })}
      />
      {sheet?.name === "menu" && (
        <ActionSheet title={order.code} actions={actions} onClose={closeSheet} />
      )}
      {sheet?.name === "void" && <VoidPaymentSheet payment={sheet.payment} onClose={closeSheet} />}
      {sheet?.name === "cancel" && <CancelOrderSheet order={order} onClose={closeSheet} />}
    </>
  );
}
