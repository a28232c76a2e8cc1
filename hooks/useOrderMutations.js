import { createOrder } from "../data/money/createOrder.js";
import { cancelOrder, correctOrderLines } from "../data/money/orderCorrections.js";
import { setRackCode } from "../data/money/orderUpdates.js";
import { recordPayment, refundOrder, voidPayment } from "../data/money/payments.js";
import { addOrderPhotos, advanceOrders, payAndDeliverOrder } from "../data/orderWorkflows.js";
import { useMutation } from "./useMutation.js";

export function useCreateOrder(options) {
  return useMutation(createOrder, options);
}

export function useAddOrderPhotos(options) {
  return useMutation(addOrderPhotos, options);
}

export function useAdvanceOrders(options) {
  return useMutation(advanceOrders, options);
}

export function useSetRackCode(options) {
  return useMutation(setRackCode, options);
}

export function useCorrectOrderLines(options) {
  return useMutation(correctOrderLines, options);
}

export function useCancelOrder(options) {
  return useMutation(cancelOrder, options);
}

/** With `isHandover`, also marks the ready order delivered. */
export function useRecordPayment({ isHandover, ...options }) {
  return useMutation(isHandover ? payAndDeliverOrder : recordPayment, options);
}

export function useVoidPayment(options) {
  return useMutation(voidPayment, options);
}

export function useRefundOrder(options) {
  return useMutation(refundOrder, options);
}
