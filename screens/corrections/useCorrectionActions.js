import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  canCancelOrder,
  canEditOrder,
  canOverrideOrder,
  listVoidablePayments,
} from "../../domain/orders/orderActions.js";
import { useOwnCashSession } from "../../hooks/cash/useCashSessions.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useSession } from "../../hooks/useSession.js";
import VoidPaymentSheet from "../payments/VoidPaymentSheet.js";
import CancelOrderSheet from "./CancelOrderSheet.js";
import ChangeCustomerSheet from "./ChangeCustomerSheet.js";
import WriteOffSheet from "./WriteOffSheet.js";

/** Returns the menu `actions` that correct `order`, and the open `sheet`, which the caller renders. */
export function useCorrectionActions(order, payments) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { staff, getBranch } = useSession();
  const { formatDate } = useFormatters(getBranch(order.branchId).timeZone);
  const ownSession = useOwnCashSession().data;
  const [openSheet, setOpenSheet] = useState(null);

  function createVoidAction(payment) {
    const { kind, method, amountIdr, createdAt, recordedBy = payment } = payment;
    const values = { method: t(`paymentMethods.${method}`), amountIdr: Math.abs(amountIdr) };
    return {
      label:
        kind === "refund"
          ? t("corrections.void.refundNamed", values)
          : t("payments.void.named", values),
      description: `${recordedBy.staffName} · ${formatDate(createdAt, "dayMonthTime")}`,
      icon: "arrow-undo-outline",
      tone: "warning",
      onPress: () => setOpenSheet({ Component: VoidPaymentSheet, props: { payment } }),
    };
  }

  function createWriteOffAction(kind, amountIdr, icon) {
    if (amountIdr === 0) return null;
    return {
      label: t(`corrections.${kind}.action`),
      description: t(`corrections.${kind}.hint`, { amountIdr }),
      icon,
      tone: "warning",
      onPress: () => setOpenSheet({ Component: WriteOffSheet, props: { kind } }),
    };
  }

  const canOverride = canOverrideOrder(staff, order);
  const actions = [
    canEditOrder(staff, order) && {
      label: t("corrections.edit.title"),
      description: t("corrections.edit.hint"),
      icon: "create-outline",
      tone: "violet",
      onPress: () => navigation.navigate("OrderEdit", { orderId: order.id }),
    },
    canOverride && {
      label: t("corrections.customerChange.action"),
      description: t("corrections.customerChange.hint"),
      icon: "person-outline",
      tone: "violet",
      onPress: () => setOpenSheet({ Component: ChangeCustomerSheet }),
    },
    ...listVoidablePayments({ staff, order, payments, ownSession }).map(createVoidAction),
    canOverride && createWriteOffAction("writeOff", order.balanceIdr, "remove-circle-outline"),
    canOverride && createWriteOffAction("writeOffReversal", order.writtenOffIdr, "refresh-outline"),
    canCancelOrder(staff, order) && {
      label: t("orders.cancellation.action"),
      icon: "close-circle-outline",
      tone: "danger",
      onPress: () => setOpenSheet({ Component: CancelOrderSheet }),
    },
  ];
  const sheet = openSheet && (
    <openSheet.Component {...openSheet.props} order={order} onClose={() => setOpenSheet(null)} />
  );

  return { actions, sheet };
}
