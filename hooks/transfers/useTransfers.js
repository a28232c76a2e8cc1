// A `filter` is `{ direction: "incoming" | "outgoing", branchId }`. A null branchId is all branches.
import {
  queryClosedTransfers,
  queryOrderTransfers,
  queryPendingTransfers,
} from "../../data/transfers/queries.js";
import { MAX_PENDING_TRANSFER_COUNT } from "../../domain/transfers/transfer.js";
import { combineResults, useLiveQuery, usePaginatedQuery } from "../useLiveData.js";

const MAX_BADGE_COUNT = 10;

function usePendingTransfers(filter, maxCount) {
  return useLiveQuery("pendingTransfers", queryPendingTransfers, { ...filter, maxCount });
}

/** Returns at most MAX_BADGE_COUNT transfers that are in transit to `branchId`. */
export function useIncomingTransfers(branchId) {
  return usePendingTransfers({ direction: "incoming", branchId }, MAX_BADGE_COUNT);
}

/** A paginated result: the transfers in transit, then the received and recalled ones. */
export function useTransferList(filter) {
  const pending = usePendingTransfers(filter, MAX_PENDING_TRANSFER_COUNT);
  const closed = usePaginatedQuery("closedTransfers", queryClosedTransfers, filter);
  const result = combineResults({ pending, closed });
  if (!result.data) return result;

  // The two listeners report a closed transfer separately, so it can briefly be in both results.
  const closedIds = new Set(closed.data.map(({ id }) => id));
  const data = [...pending.data.filter(({ id }) => !closedIds.has(id)), ...closed.data];
  return { ...closed, ...result, data };
}

export function useOrderTransfers(orderId) {
  return useLiveQuery("orderTransfers", queryOrderTransfers, orderId);
}
