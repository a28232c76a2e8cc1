import {
  getOrderReference,
  queryLatestOrder,
  queryOrders,
  queryOrdersBySearchToken,
} from "../../data/orders/queries.js";
import { meetsAgeThreshold, sortOpenOrdersFirst } from "../../domain/orders/orderFilter.js";
import { useLiveDocument, useLiveQuery, usePaginatedQuery } from "../useLiveData.js";
import { useNow } from "../useNow.js";
import { useSearchQuery } from "../useSearchQuery.js";
import { useSession } from "../useSession.js";

/** The selected branch's orders for `filters`, `{ filter, date, uncollectedDayCount }`. */
export function useOrders(filters) {
  const { selectedBranchId, activeBranch } = useSession();
  const { timeZone } = activeBranch;
  const now = useNow();
  const result = usePaginatedQuery("orders", queryOrders, {
    branchId: selectedBranchId,
    filter: filters.filter,
    date: filters.date,
    timeZone,
  });
  const data = result.data?.filter((order) =>
    meetsAgeThreshold(order, { ...filters, timeZone }, now),
  );
  if (data?.length === result.data?.length) return result;
  // The oldest come first, so no later page meets the threshold either.
  return { ...result, data, hasMore: false, loadMore: undefined };
}

/** Searches every branch by name, phone or code, open orders first. Returns null for blank `text`. */
export function useOrderSearch(text) {
  const result = useSearchQuery(
    "orderSearch",
    queryOrdersBySearchToken,
    text,
    (searchToken) => searchToken || null,
  );
  if (!result.isSearching) return null;
  return { ...result, data: result.data && sortOpenOrdersFirst(result.data) };
}

export function useOrder(orderId) {
  return useLiveDocument("order", getOrderReference, orderId);
}

/** Returns `order` until its live record arrives, and that record afterwards. */
export function useCurrentOrder(order) {
  return useOrder(order.id).data ?? order;
}

/** `data` is null when the selected branch has no order. */
export function useLatestOrder() {
  const branchId = useSession().selectedBranchId;
  const result = useLiveQuery("latestOrder", queryLatestOrder, { branchId });
  return { ...result, data: result.data && (result.data[0] ?? null) };
}
