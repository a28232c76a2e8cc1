import {
  getOrderReference,
  queryLatestOrder,
  queryOrders,
  queryOrdersBySearchToken,
} from "../../data/orders/queries.js";
import { meetsAgeThreshold } from "../../domain/orders/orderFilter.js";
import {
  combineResults,
  useLiveDocument,
  useLiveQuery,
  usePaginatedQuery,
} from "../useLiveData.js";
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

function useOrderMatches(text, isOpen) {
  return useSearchQuery("orderSearch", queryOrdersBySearchToken, text, (searchToken) =>
    searchToken ? { searchToken, isOpen } : null,
  );
}

/** Searches every branch by name, phone or code, open orders first. Returns null for blank `text`. */
export function useOrderSearch(text) {
  const open = useOrderMatches(text, true);
  const closed = useOrderMatches(text, false);
  if (!open.isSearching) return null;
  if (open.hasMore) return open;

  const { data, ...state } = combineResults({ open, closed });
  // An order that has just closed can be in both results, until the second listener fires.
  const isStillOpen = ({ id }) => !data.closed.some((order) => order.id === id);
  return { ...closed, ...state, data: data && [...data.open.filter(isStillOpen), ...data.closed] };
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
