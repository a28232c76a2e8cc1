import { DomainError } from "../DomainError.js";
import { normalizeText } from "../text.js";

const BASIS_POINTS_PER_PERCENT = 100;
const BASIS_POINT_SCALE = 10_000;

/** Parses `10`, `12,5` or `12.5 %` into a number from 0 to 100 with at most 2 decimals. */
export function parsePercent(input) {
  const match = /^(\d{1,3}(?:[.,]\d{1,2})?) ?%?$/.exec(normalizeText(input));
  const percent = Number(match?.[1].replace(",", "."));
  if (!(percent <= 100)) {
    throw new DomainError("order/invalid-percent", `input "${input}" is not from 0 to 100`);
  }
  return percent;
}

/** Returns `percent` of `amountIdr`, rounded half up. */
export function calculatePercentage(amountIdr, percent) {
  const basisPoints = Math.round(parsePercent(percent) * BASIS_POINTS_PER_PERCENT);
  return Math.floor((amountIdr * basisPoints + BASIS_POINT_SCALE / 2) / BASIS_POINT_SCALE);
}

/** Returns the discount on `subtotalIdr` that exceeds neither the share nor the terms of `order`'s. */
function calculateGrantedDiscount(order, subtotalIdr) {
  if (!order?.discountIdr) return 0;
  if (order.discountPercent !== null)
    return calculatePercentage(subtotalIdr, order.discountPercent);
  const proportionalIdr = Math.round((order.discountIdr / order.subtotalIdr) * subtotalIdr);
  return Math.min(proportionalIdr, order.deductions.discountIdr);
}

/**
 * Returns the largest discount that `staff` may give on `subtotalIdr`, or null for no limit. An edit
 * of the stored `order` may keep a larger share that an owner gave.
 */
export function getDiscountLimit({ business, staff, order }, subtotalIdr) {
  if (staff.role === "owner" || business.maxDiscountPercent === null) return null;
  return Math.max(
    calculatePercentage(subtotalIdr, business.maxDiscountPercent),
    calculateGrantedDiscount(order, subtotalIdr),
  );
}

/** `records` is `{ business, staff }`, with the stored `order` for an edit. */
export function assertDiscountAllowed(records, { subtotalIdr, discountIdr }) {
  const limitIdr = getDiscountLimit(records, subtotalIdr);
  if (limitIdr === null || discountIdr <= limitIdr) return;
  throw new DomainError(
    "order/discount-exceeds-limit",
    `discountIdr ${discountIdr} exceeds limitIdr ${limitIdr} for role ${records.staff.role}`,
    { limitIdr },
  );
}
