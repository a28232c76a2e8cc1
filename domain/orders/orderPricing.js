import { moveIntoOpeningHours } from "../branches/openingHours.js";
import { sumBy } from "../collections.js";
import { DomainError } from "../DomainError.js";
import { HOUR_MS } from "../duration.js";
import { toRewardTerms } from "../loyalty/reward.js";
import { assertRupiah } from "../money.js";
import { assertQuantity, toHundredths } from "../quantity.js";
import { calculatePercentage } from "./discount.js";
import { calculateRounding } from "./rounding.js";

export const MAX_LINE_COUNT = 50;

const UNUSUAL_WEIGHT_KG = 20;
// An order that stays unweighed for this long is listed as overdue.
const WEIGHING_DEADLINE_HOURS = 72;

/** Returns `qty` × `unitPriceIdr`, rounded half up. */
export function calculateSubtotal(qty, unitPriceIdr) {
  assertQuantity(qty);
  assertRupiah(unitPriceIdr);
  // Integer arithmetic: 4.35 * 7250 evaluates to 31537.499999999996.
  return Math.floor((toHundredths(qty) * unitPriceIdr + 50) / 100);
}

/** Returns `line` billed for `measuredQty`, at the line's own price and minimum, without a package. */
export function measureOrderLine(line, measuredQty) {
  assertQuantity(measuredQty, line.unit);
  const qty = Math.max(measuredQty, line.minimumQty);
  const subtotalIdr = calculateSubtotal(qty, line.unitPriceIdr);
  return { ...line, measuredQty, qty, packageUses: [], subtotalIdr };
}

/** Copies `service`'s terms into a line, so that a later price change leaves the order as it is. */
export function createOrderLine(service, measuredQty) {
  const terms = {
    serviceId: service.id,
    name: service.name,
    illustration: service.illustration,
    speed: service.speed,
    unit: service.unit,
    unitPriceIdr: service.priceIdr,
    minimumQty: service.minimumQty,
    turnaroundHours: service.turnaroundHours,
    requiresWashing: service.requiresWashing,
    requiresIroning: service.requiresIroning,
  };
  return measureOrderLine(terms, measuredQty);
}

/** A weight above 20 kg is more often a missing decimal separator than a real load. */
export function isUnusualWeight(line) {
  return line.unit === "kg" && line.measuredQty > UNUSUAL_WEIGHT_KG;
}

export function getTurnaroundHours(lines) {
  return Math.max(0, ...lines.map((line) => line.turnaroundHours));
}

/** Adds the longest turnaround of `lines`, and moves the result into `branch`'s opening hours. */
export function calculateDueAt(lines, receivedAt, branch) {
  const turnaroundHours = lines.length > 0 ? getTurnaroundHours(lines) : WEIGHING_DEADLINE_HOURS;
  return moveIntoOpeningHours(new Date(receivedAt.getTime() + turnaroundHours * HOUR_MS), branch);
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

export function calculateDiscount(subtotalIdr, { discountIdr, discountPercent }) {
  return discountPercent === null ? discountIdr : calculatePercentage(subtotalIdr, discountPercent);
}

/** Applies as much of `deductions` as `lines` cover: first the discount, then the redemption. */
function applyTerms(
  lines,
  { deductions, deliveryFeeIdr, rounding },
  subtotalIdr = sumLines(lines),
) {
  const { discountPercent, pointsRedeemed, reward } = deductions;
  const discountIdr = Math.min(calculateDiscount(subtotalIdr, deductions), subtotalIdr);
  const payableIdr = subtotalIdr - discountIdr;
  const redeemedValueIdr = Math.min(reward ? reward.discountIdr : pointsRedeemed, payableIdr);
  const unroundedIdr = payableIdr - redeemedValueIdr + deliveryFeeIdr;
  const roundingIdr = calculateRounding(unroundedIdr, rounding);

  return {
    lines,
    requiresWashing: lines.some((line) => line.requiresWashing),
    requiresIroning: lines.some((line) => line.requiresIroning),
    deductions,
    rounding,
    subtotalIdr,
    discountIdr,
    discountPercent,
    pointsRedeemed: reward ? reward.costPoints : redeemedValueIdr,
    redeemedValueIdr,
    rewardId: reward?.id ?? null,
    rewardName: reward?.name ?? null,
    deliveryFeeIdr,
    roundingIdr,
    totalIdr: unroundedIdr + roundingIdr,
  };
}

/**
 * Returns an order's `deductions`: the discount and the redemption as they were entered. A
 * `discountPercent` replaces `discountIdr`, and a `reward` replaces `pointsRedeemed`.
 */
export function createDeductions({ discountIdr = 0, discountPercent, pointsRedeemed = 0, reward }) {
  [discountIdr, pointsRedeemed].forEach(assertRupiah);
  return {
    discountIdr: discountPercent ? 0 : discountIdr,
    discountPercent: discountPercent || null,
    pointsRedeemed: reward ? 0 : pointsRedeemed,
    reward: reward ? toRewardTerms(reward) : null,
  };
}

/** Returns price fields whose total is `totalIdr`, with no deductions, fee or rounding. */
export function createPricingWithoutLines(totalIdr) {
  const noTerms = { deductions: createDeductions({}), deliveryFeeIdr: 0, rounding: null };
  return applyTerms([], noTerms, totalIdr);
}

function assertDeductionsCovered({ deductions, subtotalIdr, discountIdr }) {
  if (deductions.discountIdr > subtotalIdr) {
    throw new DomainError(
      "order/discount-exceeds-subtotal",
      `discountIdr ${deductions.discountIdr} exceeds subtotalIdr ${subtotalIdr}`,
      { subtotalIdr },
    );
  }
  const payableIdr = subtotalIdr - discountIdr;
  if (deductions.pointsRedeemed > payableIdr) {
    throw new DomainError(
      "order/points-exceed-total",
      `pointsRedeemed ${deductions.pointsRedeemed} exceeds payableIdr ${payableIdr}`,
      { payableIdr },
    );
  }
}

/**
 * Returns an order's price fields: subtotals − discount − redemption + delivery fee, then rounded.
 * `rounding` is the business's, and the other fields are those of `createDeductions`.
 */
export function calculateOrderPricing({ lines, deliveryFeeIdr = 0, rounding = null, ...fields }) {
  assertRupiah(deliveryFeeIdr);
  const deductions = createDeductions(fields);
  const pricing = applyTerms(lines, { deductions, deliveryFeeIdr, rounding });
  assertDeductionsCovered(pricing);
  return pricing;
}

/**
 * Returns `order`'s price fields for corrected `lines`. The order keeps its `deductions` as they
 * were entered, so what smaller lines cannot cover applies again after a later correction.
 */
export function calculateCorrectedPricing(order, lines) {
  return applyTerms(lines, order);
}

/** Returns price fields with a total of 0. The deductions and the fee are kept for the weighing. */
export function createUnweighedPricing({ deliveryFeeIdr, requestedServiceIds, ...fields }) {
  return {
    ...createPricingWithoutLines(0),
    deductions: createDeductions(fields),
    deliveryFeeIdr,
    isUnweighed: true,
    requestedServiceIds,
  };
}
