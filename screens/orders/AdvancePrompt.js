import { useTranslation } from "react-i18next";
import { useOrder } from "../../hooks/orders/useOrders.js";
import OrderPaymentSheet from "../payments/OrderPaymentSheet.js";
import RackSheet from "./RackSheet.js";

/** The sheet before a handover (`kind` "handover") or after an order becomes "ready". */
export default function AdvancePrompt({ kind, order, onAdvance, onClose }) {
  const { t } = useTranslation();
  const currentOrder = useOrder(order.id).data ?? order;

  function deliverUnpaidOrder() {
    onClose();
    onAdvance(order);
  }

  if (kind === "ready") return <RackSheet offersMessage order={currentOrder} onClose={onClose} />;
  return (
    <OrderPaymentSheet
      isHandover
      order={currentOrder}
      secondaryAction={{ label: t("payments.handover.payLater"), onPress: deliverUnpaidOrder }}
      onClose={onClose}
    />
  );
}
