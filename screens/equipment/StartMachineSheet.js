import { useState } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState.js";
import ErrorText from "../../components/ErrorText.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import NoMatchState from "../../components/NoMatchState.js";
import OfflineBanner from "../../components/OfflineBanner.js";
import QueryView from "../../components/QueryView.js";
import SaveButton from "../../components/SaveButton.js";
import SearchField from "../../components/SearchField.js";
import Sheet from "../../components/Sheet.js";
import Text from "../../components/Text.js";
import TextButton from "../../components/TextButton.js";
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

  return (
    <Sheet
      title={machine.name}
      isBusy={start.isPending}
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
    >
      <OfflineBanner />
      <Text tone="secondary">{t("machines.chooseOrder")}</Text>
      <SearchField
        placeholder={t("machines.searchOrders")}
        value={searchText}
        onChange={setSearchText}
      />
      <QueryView result={{ ...result, data: orders }} emptyState={emptyState}>
        {() => (
          <ListCard>
            {orders.map((order) => (
              <ListRow
                key={order.id}
                title={order.customerName}
                subtitle={`${order.code} · ${formatLineSummary(order.lines)}`}
                trailing={<OrderStatusBadge status={order.status} />}
                disabled={start.isDisabled}
                onPress={() => start.run({ event: "started", orderId: order.id })}
              />
            ))}
          </ListCard>
        )}
      </QueryView>
      {result.hasMore && <TextButton label={t("machines.moreOrders")} onPress={result.loadMore} />}
    </Sheet>
  );
}
