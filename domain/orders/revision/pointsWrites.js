import { calculatePointsEntries } from "../../loyalty/points.js";
import { planCreate, planUpdate } from "../../writes.js";

/** Adds each ledger entry together with its change to the customer's points. */
export function planPointsWrites(_, { previousOrder, order, at }) {
  const { id: orderId, code: orderCode, customerId, revision } = order;

  return calculatePointsEntries(previousOrder, order).flatMap(({ kind, delta, reason }) => {
    const entry = { customerId, orderId, orderCode, delta, reason, createdAt: at };
    return [
      planCreate(`pointsLedger/${orderId}-${revision}-${kind}`, entry),
      planUpdate(`customers/${customerId}`, {}, { points: delta }),
    ];
  });
}
