import { calculateEarnedPoints } from "../loyalty/points.js";

/**
 * Returns the fields that follow from `order`'s status and amounts. `previousOrder` is null for a new
 * order. `currentPointsPerIdr` applies only when the balance reaches 0. A write-off never exceeds
 * what is unpaid, and earns no points. `driverHeldIdr` lowers the balance, but earns points or
 * causes a refund only once it is a payment.
 */
export function calculateBalanceFields(previousOrder, order, currentPointsPerIdr) {
  const isCancelled = order.status === "cancelled";
  const owedIdr = isCancelled ? 0 : order.totalIdr;
  const unpaidIdr = Math.max(owedIdr - order.paidIdr, 0);
  const uncollectedIdr = Math.max(unpaidIdr - order.driverHeldIdr, 0);
  const writtenOffIdr = Math.min(order.writtenOffIdr, uncollectedIdr);
  const balanceIdr = uncollectedIdr - writtenOffIdr;
  const pointsPerIdr =
    previousOrder?.balanceIdr === 0 ? previousOrder.pointsPerIdr : currentPointsPerIdr;

  return {
    writtenOffIdr,
    balanceIdr,
    hasBalance: balanceIdr > 0,
    refundDueIdr: Math.max(order.paidIdr - owedIdr, 0),
    pointsPerIdr,
    pointsEarned:
      unpaidIdr === writtenOffIdr && !order.isOpeningDebt
        ? calculateEarnedPoints(owedIdr - writtenOffIdr, pointsPerIdr)
        : 0,
    revision: (previousOrder?.revision ?? 0) + 1,
  };
}
