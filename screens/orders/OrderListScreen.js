import { useTranslation } from "react-i18next";
import BranchPicker from "../../components/BranchPicker.js";
import GroupedList from "../../components/GroupedList.js";
import IconButton from "../../components/IconButton.js";
import NoMatchState from "../../components/NoMatchState.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import { useOrders, useOrderSearch } from "../../hooks/orders/useOrders.js";
import { useBlockTapsOnRowMove } from "../../hooks/useBlockTapsOnRowMove.js";
import AdvanceResultSheet from "./OrderList/AdvanceResultSheet.js";
import OrderEmptyState from "./OrderList/OrderEmptyState.js";
import OrderGroupHeader from "./OrderList/OrderGroupHeader.js";
import OrderListToolbar from "./OrderList/OrderListToolbar.js";
import OrderRow from "./OrderList/OrderRow.js";
import SelectionFooter from "./OrderList/SelectionFooter.js";
import { useOrderFilters } from "./OrderList/useOrderFilters.js";
import { useOrderGroups } from "./OrderList/useOrderGroups.js";
import { useOrderSelection } from "./OrderList/useOrderSelection.js";
import { useAdvanceFlow } from "./useAdvanceFlow.js";

const SKELETON_HEIGHTS = [72, 72, 72, 72, 72];

export default function OrderListScreen({ navigation }) {
  const { t } = useTranslation();
  const filters = useOrderFilters();
  const filteredOrders = useOrders(filters);
  const foundOrders = useOrderSearch(filters.searchText);
  const isSearching = foundOrders !== null;
  const orders = foundOrders ?? filteredOrders;
  const groups = useOrderGroups(filters, isSearching);
  const advanceFlow = useAdvanceFlow();
  const selection = useOrderSelection(orders.data);
  useBlockTapsOnRowMove(orders.data?.map(({ id, status }) => `${id}:${status}`) ?? []);

  return (
    <ScreenContainer
      title={t("orderList.title")}
      isScrollable={false}
      headerActions={
        <>
          {!isSearching && <BranchPicker allowsAll />}
          <IconButton
            icon="scan-outline"
            label={t("orderList.scan")}
            onPress={() => navigation.navigate("Scanner")}
          />
        </>
      }
      toolbar={
        <OrderListToolbar
          filters={filters}
          isSearching={isSearching}
          isAboveGroupHeader={!orders.isLoading && !orders.cachedAt}
        />
      }
      footer={selection.isActive && <SelectionFooter selection={selection} />}
    >
      <GroupedList
        // Each list starts at its top.
        key={isSearching ? "search" : filters.filter}
        result={orders}
        skeletonHeights={SKELETON_HEIGHTS}
        emptyState={isSearching ? <NoMatchState /> : <OrderEmptyState filters={filters} />}
        getGroupTitle={groups.getGroupTitle}
        renderGroupHeader={(group) => (
          <OrderGroupHeader
            group={group}
            tone={groups.getGroupTone(group.records)}
            onSelect={group.isFirst && selection.canStart ? selection.toggleActive : null}
          />
        )}
        renderRow={(order) => (
          <OrderRow
            order={order}
            dueStyle={groups.dueStyle}
            isAdvancing={advanceFlow.pendingOrderIds.includes(order.id)}
            isSelecting={selection.isActive}
            isSelected={selection.includesOrder(order)}
            onAdvance={advanceFlow.requestAdvance}
            onToggle={selection.toggleOrder}
          />
        )}
      />
      {advanceFlow.sheet}
      {selection.results && (
        <AdvanceResultSheet results={selection.results} onClose={selection.dismissResults} />
      )}
    </ScreenContainer>
  );
}
