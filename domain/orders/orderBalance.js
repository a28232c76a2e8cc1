import { calculateEarnedPoints } from "../loyalty/points.js";

/**
 * Returns the fields that follow from `order`'s status, `totalIdr` and `paidIdr`. `previousOrder`
 * is null for a new order. `currentPointsPerIdr` applies only when the balance reaches 0.
 */
export function calculateBalanceFields(previousOrder, order, currentPointsPerIdr) {
  const isCancelled = order.status === "cancelled";
  const owedIdr = isCancelled ? 0 : order.totalIdr;
  const balanceIdr = Math.max(owedIdr - order.paidIdr, 0);
  const pointsPerIdr =
    previousOrder?.balanceIdr === 0 ? previousOrder.pointsPerIdr : currentPointsPerIdr;

  return {
    balanceIdr,
    hasBalance: balanceIdr > 0,
    refundDueIdr: Math.max(order.paidIdr - owedIdr, 0),
    pointsPerIdr,
    pointsEarned: balanceIdr === 0 ? calculateEarnedPoints(owedIdr, pointsPerIdr) : 0,
    revision: (previousOrder?.revision ?? 0) + 1,
  };
}
