import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getHandoverWarnings } from "../../domain/orders/handover.js";
import { getMoneyAction } from "../../domain/orders/orderActions.js";
import { useCurrentOrder } from "../../hooks/orders/useOrders.js";
import { useSession } from "../../hooks/useSession.js";
import OrderPaymentSheet from "../payments/OrderPaymentSheet.js";
import RefundSheet from "../payments/RefundSheet.js";
import HandoverSheet from "./HandoverSheet.js";

/** Asks before a handover, and calls `onConfirm(confirmedWarnings)` with what the user has seen. */
export default function HandoverPrompt({ order: initialOrder, onConfirm, onClose }) {
  const { t } = useTranslation();
  const { staff } = useSession();
  const order = useCurrentOrder(initialOrder);
  const [sheetName, setSheetName] = useState(null);
  const warnings = getHandoverWarnings(order);
  // With nothing else to confirm, the payment sheet is itself the question.
  const startsWithPayment =
    getMoneyAction(staff, initialOrder) === "payment" && !warnings.hasOpenDelivery;

  function confirmHandover() {
    onClose();
    onConfirm(warnings);
  }

  if (startsWithPayment || sheetName === "payment") {
    return (
      <OrderPaymentSheet
        isHandover
        order={order}
        secondaryAction={{ label: t("payments.handover.payLater"), onPress: confirmHandover }}
        onClose={onClose}
      />
    );
  }

  return (
    <HandoverSheet
      order={order}
      warnings={warnings}
      moneyAction={getMoneyAction(staff, order)}
      onMoneyAction={setSheetName}
      onConfirm={confirmHandover}
      onClose={onClose}
    >
      {sheetName === "refund" && <RefundSheet order={order} onClose={() => setSheetName(null)} />}
    </HandoverSheet>
  );
}
