import { useTranslation } from "react-i18next";
import BranchPicker from "../../components/BranchPicker.js";
import IconButton from "../../components/IconButton.js";
import NoMatchState from "../../components/NoMatchState.js";
import PaginatedList from "../../components/PaginatedList.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import { useOrders, useOrderSearch } from "../../hooks/orders/useOrders.js";
import OrderCard from "./OrderCard.js";
import AdvanceResultSheet from "./OrderList/AdvanceResultSheet.js";
import OrderEmptyState from "./OrderList/OrderEmptyState.js";
import OrderListHeader from "./OrderList/OrderListHeader.js";
import OrderListToolbar from "./OrderList/OrderListToolbar.js";
import SelectionFooter from "./OrderList/SelectionFooter.js";
import { useOrderFilters } from "./OrderList/useOrderFilters.js";
import { useOrderSelection } from "./OrderList/useOrderSelection.js";
import { useAdvanceFlow } from "./useAdvanceFlow.js";

const SKELETON_HEIGHTS = [168, 168, 168];

export default function OrderListScreen({ navigation }) {
  const { t } = useTranslation();
  const filters = useOrderFilters();
  const filteredOrders = useOrders(filters);
  const foundOrders = useOrderSearch(filters.searchText);
  const isSearching = foundOrders !== null;
  const orders = foundOrders ?? filteredOrders;
  const advanceFlow = useAdvanceFlow();
  const selection = useOrderSelection();

  return (
    <ScreenContainer
      title={t("orders.list.title")}
      isScrollable={false}
      headerActions={
        <>
          {!isSearching && <BranchPicker allowsAll />}
          <IconButton
            icon="scan-outline"
            label={t("orders.list.scan")}
            onPress={() => navigation.navigate("Scanner")}
          />
        </>
      }
      toolbar={<OrderListToolbar filters={filters} isSearching={isSearching} />}
      footer={selection.isActive && <SelectionFooter selection={selection} />}
    >
      <PaginatedList
        result={orders}
        skeletonHeights={SKELETON_HEIGHTS}
        header={
          <OrderListHeader
            orders={orders.data}
            date={filters.date}
            isSearching={isSearching}
            selection={selection}
          />
        }
        emptyState={isSearching ? <NoMatchState /> : <OrderEmptyState filters={filters} />}
        renderItem={({ item: order }) => (
          <OrderCard
            order={order}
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
