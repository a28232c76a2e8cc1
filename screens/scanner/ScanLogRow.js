import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconButton from "../../components/IconButton.js";
import IconTile from "../../components/IconTile.js";
import ListRow from "../../components/ListRow.js";
import StatusBadge from "../../components/StatusBadge.js";
import { useOrder } from "../../hooks/orders/useOrders.js";
import { useErrorMessage } from "../../hooks/useErrorMessage.js";

const OUTCOME_TILES = {
  pending: { icon: "hourglass-outline", tone: "neutral" },
  advanced: { icon: "checkmark", tone: "success" },
  unchanged: { icon: "remove", tone: "neutral" },
  paymentDue: { icon: "wallet-outline", tone: "warning" },
  failed: { icon: "alert", tone: "danger" },
};

/** The payment sheet delivers the order outside the batch, so that entry follows the live order. */
function useCurrentEntry(entry) {
  const liveOrder = useOrder(entry.outcome === "paymentDue" ? entry.order.id : null).data;
  const { balanceIdr } = liveOrder ?? entry.order;
  return liveOrder?.status === "delivered"
    ? { ...entry, balanceIdr, outcome: "advanced", status: "delivered" }
    : { ...entry, balanceIdr };
}

export default function ScanLogRow({ entry, onNotify }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { order, outcome, status = order.status, error, balanceIdr } = useCurrentEntry(entry);
  const statusLabels = {
    previousStatus: t(`orderStatuses.${order.status}`),
    status: t(`orderStatuses.${status}`),
  };
  const showsBalance = order.status === "ready" && balanceIdr > 0;
  const becameReady = outcome === "advanced" && status === "ready";

  return (
    <ListRow
      leading={<IconTile {...OUTCOME_TILES[outcome]} />}
      title={`${order.code} · ${order.customerName}`}
      subtitle={error ? getErrorMessage(error) : t(`scanner.outcomes.${outcome}`, statusLabels)}
      trailing={
        showsBalance && <StatusBadge tone="warning" label={t("scanner.balance", { balanceIdr })} />
      }
      action={
        becameReady && (
          <IconButton
            icon="logo-whatsapp"
            variant="selected"
            label={t("scanner.notify", { name: order.customerName })}
            onPress={() => onNotify(order)}
          />
        )
      }
      onPress={() => navigation.navigate("OrderDetail", { orderId: order.id })}
    />
  );
}
