// A delivery's `heldIdr` is cash that its driver has collected and not yet handed in. An order's
// `driverHeldIdr` is the sum over its deliveries.
import { groupBy, sumBy } from "../collections.js";
import { DomainError } from "../DomainError.js";
import { planOrderRevision } from "../orders/planOrderRevision.js";

export function sumHeldCash(deliveries) {
  return sumBy(deliveries, ({ heldIdr }) => heldIdr);
}

/** Returns what each driver owes each branch: `{ id, branchId, driverName, deliveries, heldIdr }`. */
export function groupHeldCash(heldDeliveries) {
  const groups = groupBy(heldDeliveries, ({ branchId, driverId }) => `${branchId}/${driverId}`);
  return [...groups].map(([id, deliveries]) => {
    const [{ branchId, driverName }] = deliveries;
    return { id, branchId, driverName, deliveries, heldIdr: sumHeldCash(deliveries) };
  });
}

export function assertExpectedHeldCash(deliveries, expectedHeldIdr) {
  const heldIdr = sumHeldCash(deliveries);
  if (heldIdr === expectedHeldIdr) return;
  throw new DomainError(
    "delivery/cash-changed",
    `heldIdr ${heldIdr} differs from expectedHeldIdr ${expectedHeldIdr}`,
    { heldIdr },
  );
}

/** Returns `{ order, writes }` for the order's side of setting `records.delivery`'s cash to `heldIdr`. */
export function planHeldCashRevision(records, heldIdr, at) {
  const { order, delivery } = records;
  if (heldIdr === delivery.heldIdr) return { order, writes: [] };
  const maxIdr = order.balanceIdr + delivery.heldIdr;
  if (heldIdr > maxIdr) {
    throw new DomainError("delivery/cash-exceeds-balance", `heldIdr ${heldIdr} exceeds ${maxIdr}`, {
      maxIdr,
    });
  }
  const fields = { driverHeldIdr: order.driverHeldIdr - delivery.heldIdr + heldIdr };
  return planOrderRevision(records, { orderId: order.id, fields, at });
}
