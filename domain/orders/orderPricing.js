import { sumBy } from "../collections.js";
import { DomainError } from "../DomainError.js";
import { HOUR_MS } from "../duration.js";
import { assertRupiah } from "../money.js";
import { assertQuantity, toHundredths } from "../quantity.js";

export const MAX_LINE_COUNT = 50;

const UNUSUAL_WEIGHT_KG = 20;

/** Returns `qty` × `unitPriceIdr`, rounded half up. */
export function calculateSubtotal(qty, unitPriceIdr) {
  assertQuantity(qty);
  assertRupiah(unitPriceIdr);
  // Integer arithmetic: 4.35 * 7250 evaluates to 31537.499999999996.
  return Math.floor((toHundredths(qty) * unitPriceIdr + 50) / 100);
}

/** Returns `line` billed for `measuredQty`, at the line's own price and minimum. */
export function measureOrderLine(line, measuredQty) {
  assertQuantity(measuredQty, line.unit);
  const qty = Math.max(measuredQty, line.minimumQty);
  return { ...line, measuredQty, qty, subtotalIdr: calculateSubtotal(qty, line.unitPriceIdr) };
}

/** Copies `service`'s terms into a line, so that a later price change leaves the order as it is. */
export function createOrderLine(service, measuredQty) {
  const { id, name, unit, priceIdr, minimumQty, turnaroundHours, requiresIroning } = service;
  const terms = {
    serviceId: id,
    name,
    unit,
    unitPriceIdr: priceIdr,
    minimumQty,
    turnaroundHours,
    requiresIroning,
  };
  return measureOrderLine(terms, measuredQty);
}

/** A weight above 20 kg is more often a missing decimal separator than a real load. */
export function isUnusualWeight(line) {
  return line.unit === "kg" && line.measuredQty > UNUSUAL_WEIGHT_KG;
}

export function calculateDueAt(lines, receivedAt) {
  const turnaroundHours = Math.max(0, ...lines.map((line) => line.turnaroundHours));
  return new Date(receivedAt.getTime() + turnaroundHours * HOUR_MS);
}

function sumLines(lines) {
  if (lines.length === 0) throw new DomainError("order/no-lines", "lines is empty");
  if (lines.length > MAX_LINE_COUNT) {
    throw new DomainError(
      "order/too-many-lines",
      `lines.length ${lines.length} exceeds ${MAX_LINE_COUNT}`,
    );
  }
  const subtotalIdr = sumBy(lines, (line) => line.subtotalIdr);
  assertRupiah(subtotalIdr);
  return subtotalIdr;
}

/** Returns an order's price fields. A `reward` replaces `pointsRedeemed`. */
export function calculateOrderPricing({
  lines,
  discountIdr = 0,
  pointsRedeemed = 0,
  reward = null,
}) {
  const subtotalIdr = sumLines(lines);
  [discountIdr, pointsRedeemed].forEach(assertRupiah);
  const payableIdr = subtotalIdr - discountIdr;
  if (payableIdr < 0) {
    throw new DomainError(
      "order/discount-exceeds-subtotal",
      `discountIdr ${discountIdr} exceeds subtotalIdr ${subtotalIdr}`,
      { subtotalIdr },
    );
  }
  if (!reward && pointsRedeemed > payableIdr) {
    throw new DomainError(
      "order/points-exceed-total",
      `pointsRedeemed ${pointsRedeemed} exceeds payableIdr ${payableIdr}`,
      { payableIdr },
    );
  }
  const redeemedValueIdr = reward ? Math.min(reward.discountIdr, payableIdr) : pointsRedeemed;

  return {
    lines,
    requiresIroning: lines.some((line) => line.requiresIroning),
    subtotalIdr,
    discountIdr,
    pointsRedeemed: reward ? reward.costPoints : pointsRedeemed,
    redeemedValueIdr,
    rewardId: reward?.id ?? null,
    rewardName: reward?.name ?? null,
    totalIdr: payableIdr - redeemedValueIdr,
  };
}

/**
 * Returns `order`'s price fields for corrected `lines`. When the subtotal no longer covers them,
 * redeemed points are returned first (a reward as a whole), and then the discount shrinks.
 */
export function calculateCorrectedPricing(order, lines) {
  const subtotalIdr = sumLines(lines);
  const discountIdr = Math.min(order.discountIdr, subtotalIdr);
  const payableIdr = subtotalIdr - discountIdr;
  if (order.rewardId === null) {
    return calculateOrderPricing({
      lines,
      discountIdr,
      pointsRedeemed: Math.min(order.pointsRedeemed, payableIdr),
    });
  }
  const reward = {
    id: order.rewardId,
    name: order.rewardName,
    costPoints: order.pointsRedeemed,
    discountIdr: order.redeemedValueIdr,
  };
  return calculateOrderPricing({
    lines,
    discountIdr,
    reward: order.redeemedValueIdr <= payableIdr ? reward : null,
  });
}
