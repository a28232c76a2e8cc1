import { ORDER_STATUSES } from "./orderStatus.js";

/**
 * Returns `order`'s history, oldest first, as `{ id, kind, at, staffName, reason?, ... }`. `kind` is
 * "status" (whose `id` is the status), that of a correction, "void" or "refund".
 */
export function listOrderEvents(order, payments) {
  const statusEvents = ORDER_STATUSES.filter((status) => status in order.timeline).map(
    (status) => ({
      ...order.timeline[status],
      id: status,
      kind: "status",
      reason: status === "cancelled" ? order.cancelReason : null,
    }),
  );
  const correctionEvents = Object.entries(order.corrections).map(([id, correction]) => ({
    ...correction,
    id,
  }));
  const reversalEvents = payments
    .filter((payment) => payment.kind !== "payment")
    .map((payment) => ({ ...payment, ...payment.recordedBy, at: payment.createdAt }));

  return [...statusEvents, ...correctionEvents, ...reversalEvents].sort(
    (first, second) => first.at - second.at,
  );
}
