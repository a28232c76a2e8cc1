// A `filter` is `{ direction: "incoming" | "outgoing", branchId }`. A null branchId is all branches.
import { recallTransfer } from "../data/money/transfers.js";
import {
  queryClosedTransfers,
  queryOrderTransfers,
  queryPendingTransfers,
  receiveTransfers,
  sendTransfers,
} from "../data/transfers.js";
import { MAX_PENDING_TRANSFER_COUNT } from "../domain/transfer.js";
import { useLiveQuery, usePaginatedQuery } from "./useLiveData.js";
import { useMutation } from "./useMutation.js";

const MAX_BADGE_COUNT = 10;

export function usePendingTransfers(filter, maxCount = MAX_PENDING_TRANSFER_COUNT) {
  return useLiveQuery("pendingTransfers", queryPendingTransfers, { ...filter, maxCount });
}

/** Returns at most MAX_BADGE_COUNT transfers that are in transit to `branchId`. */
export function useIncomingTransfers(branchId) {
  return usePendingTransfers({ direction: "incoming", branchId }, MAX_BADGE_COUNT);
}

export function useClosedTransfers(filter) {
  return usePaginatedQuery("closedTransfers", queryClosedTransfers, filter);
}

export function useOrderTransfers(orderId) {
  return useLiveQuery("orderTransfers", queryOrderTransfers, orderId);
}

export function useSendTransfers(options) {
  return useMutation(sendTransfers, options);
}

export function useReceiveTransfers(options) {
  return useMutation(receiveTransfers, options);
}

export function useRecallTransfer(options) {
  return useMutation(recallTransfer, options);
}
