import { calculatePointsEntries } from "../../loyalty/points.js";
import { planCreate, planUpdate } from "../../writes.js";

/** An order that moves to another customer leaves the previous one as if it had never existed. */
function listEntries(previousOrder, order) {
  const { customerId } = order;
  if (!previousOrder || previousOrder.customerId === customerId) {
    return calculatePointsEntries(previousOrder, order).map((entry) => ({ ...entry, customerId }));
  }
  const reversals = calculatePointsEntries(previousOrder, null).map((entry) => ({
    ...entry,
    kind: `previous-${entry.kind}`,
    customerId: previousOrder.customerId,
  }));
  return [...reversals, ...listEntries(null, order)];
}

/** Adds each ledger entry together with its change to the customer's points. */
export function planPointsWrites(_, { previousOrder, order, at }) {
  const { id: orderId, code: orderCode, revision } = order;

  return listEntries(previousOrder, order).flatMap(({ customerId, kind, delta, reason }) => {
    const entry = { customerId, orderId, orderCode, delta, reason, createdAt: at };
    return [
      planCreate(`pointsLedger/${orderId}-${revision}-${kind}`, entry),
      planUpdate(`customers/${customerId}`, {}, { points: delta }),
    ];
  });
}
