import {
  getOrderReference,
  queryOrders,
  queryOrdersBySearchToken,
} from "../../data/orders/queries.js";
import { meetsAgeThreshold } from "../../domain/orders/orderFilter.js";
import { toSearchToken } from "../../domain/search.js";
import { useDebouncedValue } from "../useDebouncedValue.js";
import { useLiveDocument, usePaginatedQuery } from "../useLiveData.js";
import { useNow } from "../useNow.js";
import { useSession } from "../useSession.js";

/** The selected branch's orders for `filters`, `{ filter, date, uncollectedDayCount }`. */
export function useOrders(filters) {
  const { selectedBranchId, activeBranch } = useSession();
  const now = useNow();
  const result = usePaginatedQuery("orders", queryOrders, {
    branchId: selectedBranchId,
    filter: filters.filter,
    date: filters.date,
    timeZone: activeBranch.timeZone,
  });
  const data = result.data?.filter((order) => meetsAgeThreshold(order, filters, now));
  if (data?.length === result.data?.length) return result;
  // The oldest come first, so no later page meets the threshold either.
  return { ...result, data, hasMore: false, loadMore: undefined };
}

/** Searches every branch and status by name, phone or code. Returns null for blank `text`. */
export function useOrderSearch(text) {
  const searchToken = useDebouncedValue(toSearchToken(text)) || null;
  const result = usePaginatedQuery("orderSearch", queryOrdersBySearchToken, searchToken);
  return searchToken && result;
}

export function useOrder(orderId) {
  return useLiveDocument("order", getOrderReference, orderId);
}
