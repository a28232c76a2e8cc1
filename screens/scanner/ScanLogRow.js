import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconButton from "../../components/IconButton.js";
import IconTile from "../../components/IconTile.js";
import ListRow from "../../components/ListRow.js";
import { useErrorMessage } from "../../hooks/useErrorMessage.js";
import HandoverRow from "../orders/HandoverRow.js";

const OUTCOME_TILES = {
  pending: { icon: "hourglass-outline", tone: "neutral" },
  advanced: { icon: "checkmark", tone: "success" },
  unchanged: { icon: "remove", tone: "neutral" },
  failed: { icon: "alert", tone: "danger" },
};

export default function ScanLogRow({ entry, advanceFlow, onNotify }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { order, outcome, status = order.status, error } = entry;
  const openOrder = () => navigation.navigate("OrderDetail", { orderId: order.id });
  const statusLabels = {
    previousStatus: t(`orderStatuses.${order.status}`),
    status: t(`orderStatuses.${status}`),
  };

  if (outcome === "unchanged" && status === "ready") {
    return <HandoverRow order={order} advanceFlow={advanceFlow} onPress={openOrder} />;
  }

  return (
    <ListRow
      leading={<IconTile {...OUTCOME_TILES[outcome]} />}
      title={`${order.code} · ${order.customerName}`}
      subtitle={error ? getErrorMessage(error) : t(`scanner.outcomes.${outcome}`, statusLabels)}
      action={
        outcome === "advanced" &&
        status === "ready" && (
          <IconButton
            icon="logo-whatsapp"
            variant="selected"
            label={t("scanner.notify", { name: order.customerName })}
            onPress={() => onNotify(order)}
          />
        )
      }
      onPress={openOrder}
    />
  );
}
