import { useTranslation } from "react-i18next";
import IconTile from "../../components/IconTile.js";
import ListRow from "../../components/ListRow.js";
import { canAdvanceOrder } from "../../domain/orders/orderActions.js";
import { useCurrentOrder } from "../../hooks/orders/useOrders.js";
import { useSession } from "../../hooks/useSession.js";
import { describePaymentState, STATUS_STYLES } from "../../utils/orderDisplay.js";
import AdvanceButton from "./AdvanceButton.js";

/** A ready order at which a batch stopped, with the button that hands it over by itself. */
export default function HandoverRow({ order: initialOrder, advanceFlow, onPress }) {
  const { t } = useTranslation();
  const { staff } = useSession();
  const order = useCurrentOrder(initialOrder);
  const details = [
    t(`orderStatuses.${order.status}`),
    describePaymentState(t, order)?.label,
    order.hasOpenDelivery && t("orders.badges.delivery"),
  ];

  return (
    <ListRow
      leading={<IconTile {...STATUS_STYLES[order.status]} />}
      title={`${order.code} · ${order.customerName}`}
      subtitle={details.filter(Boolean).join(" · ")}
      action={
        canAdvanceOrder(staff, order) && (
          <AdvanceButton
            variant="tonal"
            size="small"
            order={order}
            isLoading={advanceFlow.pendingOrderIds.includes(order.id)}
            onAdvance={advanceFlow.requestAdvance}
          />
        )
      }
      onPress={onPress}
    />
  );
}
