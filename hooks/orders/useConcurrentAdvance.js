import { useState } from "react";
import { advanceOrHandOverOrder } from "../../data/orders/orderWorkflows.js";
import { useClient } from "../useClient.js";
import { useDevice } from "../useDevice.js";
import { blockTaps } from "../useDoubleTapGuard.js";

/**
 * Returns `{ run(order, options), pendingOrderIds }`. Unlike useMutation, it saves several orders
 * at once. Calls `onSuccess({ status, didAdvance }, order)` or `onError(error, order)`.
 */
export function useConcurrentAdvance({ onSuccess, onError }) {
  const client = useClient();
  const { haptics } = useDevice();
  const [pendingOrderIds, setPendingOrderIds] = useState([]);

  async function run(order, options) {
    blockTaps();
    setPendingOrderIds((orderIds) => [...orderIds, order.id]);
    try {
      const result = await advanceOrHandOverOrder(client, order, options);
      haptics.notifySuccess();
      onSuccess(result, order);
    } catch (error) {
      haptics.notifyError();
      onError(error, order);
    } finally {
      setPendingOrderIds((orderIds) => orderIds.filter((orderId) => orderId !== order.id));
    }
  }

  return { run, pendingOrderIds };
}
