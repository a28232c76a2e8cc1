import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState.js";
import GroupedList from "../../components/GroupedList.js";
import IconTile from "../../components/IconTile.js";
import ListRow from "../../components/ListRow.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useSession } from "../../hooks/useSession.js";
import { KIND_STYLES } from "./deliveryDisplay.js";
import DeliveryStatusBadge from "./DeliveryStatusBadge.js";

export default function DeliveryHistoryList({ deliveries }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { selectedBranchId, getBranch } = useSession();
  const { formatDate, formatRelativeDay } = useFormatters();

  function renderRow(delivery) {
    const { id: deliveryId, kind, branchId, orderCode, driverName, statusChangedAt } = delivery;
    const subtitleLines = [
      [
        t(`deliveries.kinds.${kind}`),
        orderCode,
        branchId !== selectedBranchId && getBranch(branchId).name,
      ],
      [formatDate(statusChangedAt, "time"), driverName],
    ];
    return (
      <ListRow
        leading={<IconTile {...KIND_STYLES[kind]} />}
        title={delivery.customerName}
        subtitle={subtitleLines.map((parts) => parts.filter(Boolean).join(" · ")).join("\n")}
        trailing={delivery.status === "cancelled" && <DeliveryStatusBadge delivery={delivery} />}
        onPress={() => navigation.navigate("DeliveryDetail", { deliveryId })}
      />
    );
  }

  return (
    <GroupedList
      result={deliveries}
      emptyState={
        <EmptyState
          illustration="clock"
          title={t("deliveries.noHistoryTitle")}
          hint={t("deliveries.noHistoryHint")}
        />
      }
      getGroupTitle={({ statusChangedAt }) => formatRelativeDay(statusChangedAt)}
      renderRow={renderRow}
    />
  );
}
