import { useRef, useState } from "react";
import { advanceOrder } from "../../data/orders/orderUpdates.js";
import { WORK_STAGES } from "../../domain/orders/workCredits.js";
import { useClient } from "../useClient.js";
import { useDevice } from "../useDevice.js";

/**
 * Advances each order that is added, once until `restartBatch` and no further than ready, and
 * credits `workerId` with the work. `entries` are `{ order, outcome, status?, error? }`, newest first.
 * `outcome` is "pending", "advanced", "unchanged" or "failed"; a failed order can be added again.
 */
export function useScanBatch({ workerId, onDuplicate }) {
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

  async function addOrder(order) {
    if (claimedIdsRef.current.has(order.id)) {
      onDuplicate(order);
      return;
    }
    claimedIdsRef.current.add(order.id);
    if (order.status === "ready") {
      logEntry({ order, outcome: "unchanged", status: order.status });
      return;
    }
    expectedStatusesRef.current[order.id] ??= order.status;
    logEntry({ order, outcome: "pending" });
    try {
      const { status, didAdvance } = await advanceOrder(client, {
        orderId: order.id,
        expectedStatus: expectedStatusesRef.current[order.id],
        workerIds: Object.fromEntries(WORK_STAGES.map((stage) => [stage, workerId])),
      });
      logEntry({ order, outcome: didAdvance ? "advanced" : "unchanged", status });
    } catch (error) {
      claimedIdsRef.current.delete(order.id);
      haptics.notifyError();
      logEntry({ order, outcome: "failed", error });
    }
  }

  function restartBatch() {
    claimedIdsRef.current.clear();
    expectedStatusesRef.current = {};
    setEntries([]);
  }

  return { entries, addOrder, restartBatch };
}
