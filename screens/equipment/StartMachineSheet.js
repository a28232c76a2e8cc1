import { useState } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState.js";
import ErrorText from "../../components/ErrorText.js";
import ListRow from "../../components/ListRow.js";
import NoMatchState from "../../components/NoMatchState.js";
import OfflineBanner from "../../components/OfflineBanner.js";
import SaveButton from "../../components/SaveButton.js";
import SearchSheet from "../../components/SearchSheet.js";
import Text from "../../components/Text.js";
import { formatLineSummary } from "../../domain/orders/lineSummary.js";
import { OPEN_STATUSES } from "../../domain/orders/orderStatus.js";
import { useOrdersInProgress, useRecordMachineEvent } from "../../hooks/equipment/useMachines.js";
import { useOrderSearch } from "../../hooks/orders/useOrders.js";
import OrderStatusBadge from "../orders/OrderStatusBadge.js";

export default function StartMachineSheet({ machine, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const ordersInProgress = useOrdersInProgress(machine.branchId);
  const searchResult = useOrderSearch(searchText);
  const result = searchResult ?? ordersInProgress;
  const orders = result.data?.filter(
    ({ branchId, transferId, status }) =>
      branchId === machine.branchId && transferId === null && OPEN_STATUSES.includes(status),
  );
  const start = useRecordMachineEvent(machine, {
    successMessage: t("machines.startedToast", { name: machine.name }),
    onSuccess: onClose,
  });

  const emptyState = searchResult ? (
    <NoMatchState />
  ) : (
    <EmptyState
      illustration="basket"
      title={t("machines.noOrdersTitle")}
      hint={t("machines.noOrdersHint")}
    />
  );

  function renderOrder(order) {
    return (
      <ListRow
        title={order.customerName}
        subtitle={`${order.code} · ${formatLineSummary(order.lines)}`}
        trailing={<OrderStatusBadge status={order.status} />}
        disabled={start.isDisabled}
        onPress={() => start.run({ event: "started", orderId: order.id })}
      />
    );
  }

  return (
    <SearchSheet
      title={machine.name}
      placeholder={t("machines.searchOrders")}
      searchText={searchText}
      result={{ ...result, data: orders }}
      header={
        <>
          <OfflineBanner />
          <Text tone="secondary">{t("machines.chooseOrder")}</Text>
        </>
      }
      emptyState={emptyState}
      renderRow={renderOrder}
      isBusy={start.isPending}
      onSearch={setSearchText}
      onClose={onClose}
      footer={
        <>
          <ErrorText error={start.error} />
          <SaveButton
            mutation={start}
            variant="outline"
            label={t("machines.startWithoutOrder")}
            onPress={() => start.run({ event: "started" })}
          />
        </>
      }
    />
  );
}
