import { useRef, useState } from "react";
import { advanceOrder } from "../../data/orders/orderUpdates.js";
import { requiresPaymentPrompt } from "../../domain/orders/orderActions.js";
import { useClient } from "../useClient.js";
import { useDevice } from "../useDevice.js";

/**
 * Advances each order that is added, once until `restart`. `entries` are
 * `{ order, outcome, status?, error? }`, newest first. `outcome` is "pending", "advanced",
 * "unchanged", "paymentDue" or "failed"; after the last two, the order can be added again.
 */
export function useScanBatch({ onDuplicate, onPaymentDue }) {
  const client = useClient();
  const { haptics } = useDevice();
  const [entries, setEntries] = useState([]);
  // Two lookups of one order can resolve before either entry renders.
  const claimedIdsRef = useRef(new Set());
  // A failed save may still have committed, so a retry expects the first attempt's status.
  const expectedStatusesRef = useRef({});

  function logEntry(entry) {
    setEntries((loggedEntries) => [
      entry,
      ...loggedEntries.filter(({ order }) => order.id !== entry.order.id),
    ]);
  }

  async function advanceWithoutPayment(order) {
    claimedIdsRef.current.add(order.id);
    expectedStatusesRef.current[order.id] ??= order.status;
    logEntry({ order, outcome: "pending" });
    try {
      const input = { orderId: order.id, expectedStatus: expectedStatusesRef.current[order.id] };
      const { status, didAdvance } = await advanceOrder(client, input);
      logEntry({ order, outcome: didAdvance ? "advanced" : "unchanged", status });
    } catch (error) {
      claimedIdsRef.current.delete(order.id);
      haptics.notifyError();
      logEntry({ order, outcome: "failed", error });
    }
  }

  function addOrder(order) {
    if (claimedIdsRef.current.has(order.id)) {
      onDuplicate(order);
    } else if (requiresPaymentPrompt(client.staff, order)) {
      logEntry({ order, outcome: "paymentDue" });
      onPaymentDue(order);
    } else {
      advanceWithoutPayment(order);
    }
  }

  function restart() {
    claimedIdsRef.current.clear();
    expectedStatusesRef.current = {};
    setEntries([]);
  }

  return { entries, addOrder, advanceWithoutPayment, restart };
}
