import { useRef, useState } from "react";
import { advanceOrder } from "../../data/orders/orderUpdates.js";
import { useClient } from "../useClient.js";
import { useDevice } from "../useDevice.js";
import { DOUBLE_TAP_INTERVAL_MS } from "../useDoubleTapGuard.js";

/**
 * Returns `{ run(order), pendingOrderIds }`. Unlike useMutation, it saves several orders at once.
 * It ignores the second tap of a double tap, which on a fast connection lands on the next status's
 * button or on the next order's. Calls `onSuccess({ status, didAdvance }, order)`.
 */
export function useConcurrentAdvance({ onSuccess, onError }) {
  const client = useClient();
  const { haptics } = useDevice();
  const [pendingOrderIds, setPendingOrderIds] = useState([]);
  const isThrottledRef = useRef(false);

  async function throttleTaps() {
    isThrottledRef.current = true;
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
    isThrottledRef.current = false;
  }

  async function run(order) {
    if (isThrottledRef.current) return;
    setPendingOrderIds((orderIds) => [...orderIds, order.id]);
    const [{ value: result, reason: error }] = await Promise.allSettled([
      advanceOrder(client, { orderId: order.id, expectedStatus: order.status }),
      throttleTaps(),
    ]);
    setPendingOrderIds((orderIds) => orderIds.filter((orderId) => orderId !== order.id));
    if (error) {
      haptics.notifyError();
      onError(error);
    } else {
      haptics.notifySuccess();
      onSuccess(result, order);
    }
  }

  return { run, pendingOrderIds };
}
