import { useEffect, useRef } from "react";
import { createBagLabel, createOrderReceipt } from "../../domain/receipts/orderReceipt.js";
import { useCustomer } from "../customers/useCustomers.js";
import { useOrder } from "../orders/useOrders.js";
import { useOrderPayments } from "../payments/useOrderPayments.js";
import { useErrorToast } from "../useErrorMessage.js";
import { combineResults } from "../useLiveData.js";
import { useSession } from "../useSession.js";
import { useReceiptUrl } from "../web/useReceiptUrl.js";
import { allowCacheMiss } from "./allowCacheMiss.js";
import { usePrintReceipt } from "./useReceiptOutput.js";
import { useReceiptSettings } from "./useReceiptSettings.js";

/** `data` is `{ receipt, bagLabel }`, or null for a missing order. */
export function useOrderReceipt(orderId) {
  const { business, getBranch } = useSession();
  const order = useOrder(orderId);
  const receiptUrl = useReceiptUrl(order.data);
  const result = combineResults({
    order,
    settings: useReceiptSettings(),
    payments: allowCacheMiss(useOrderPayments(orderId)),
    customer: allowCacheMiss(useCustomer(order.data?.customerId ?? null)),
  });
  if (!result.data) return result;
  if (!order.data) return { ...result, data: null };

  const records = {
    ...result.data,
    business,
    receiptUrl,
    branch: getBranch(order.data.originBranchId),
  };
  const data = { receipt: createOrderReceipt(records), bagLabel: createBagLabel(records) };
  return { ...result, data };
}

/**
 * Returns `{ print, isPending }` for the `kind` "receipt" or "bagLabel". A call made while the order
 * loads prints once it has loaded.
 */
export function usePrintOrderReceipt(orderId, kind = "receipt") {
  const { data, error, isLoading, isRefreshing } = useOrderReceipt(orderId);
  const printReceipt = usePrintReceipt();
  const showErrorToast = useErrorToast();
  const isQueuedRef = useRef(false);

  function print() {
    isQueuedRef.current = isLoading || isRefreshing;
    if (isQueuedRef.current) return;
    if (data) printReceipt.run(data[kind]);
    else showErrorToast(error ?? { code: "order/not-found" });
  }

  useEffect(() => {
    if (isQueuedRef.current) print();
  });

  return { print, isPending: printReceipt.isPending };
}
