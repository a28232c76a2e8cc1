// A customer package is a quantity that one customer holds. It copies the catalog's terms. Expiry
// moves `remainingQty` to `expiredQty`, from which an extension restores it.
import { getBusinessDate, getPeriodRange, shiftPeriod } from "../businessDate.js";
import { DAY_MS } from "../duration.js";
import { addQuantities, toHundredths } from "../quantity.js";

const EXPIRING_DAY_COUNT = 7;
const NEARLY_USED_PERCENT = 20;

/** `validThrough` is the last valid date in `timeZone`, or null. `expiresAt` is exclusive. */
export function createValidity(validThrough, timeZone) {
  const expiresAt = validThrough && getPeriodRange(validThrough, timeZone).end;
  return { validThrough, expiresAt, timeZone };
}

/** The day of the sale is the first of `validDayCount`, which is null for no expiry. */
export function calculateValidThrough(validDayCount, soldAt, timeZone) {
  return validDayCount && shiftPeriod(getBusinessDate(soldAt, timeZone), validDayCount - 1);
}

export function createCustomerPackage({ id, customer, branch, terms, validThrough, at }) {
  const { name, unit, serviceIds, qty, priceIdr } = terms;
  return {
    id,
    customerId: customer.id,
    branchId: branch.id,
    name,
    unit,
    serviceIds,
    qty,
    priceIdr,
    remainingQty: qty,
    usedQty: 0,
    expiredQty: 0,
    voided: false,
    ...createValidity(validThrough, branch.timeZone),
    createdAt: at,
  };
}

export function isExpired({ expiresAt }, at) {
  return expiresAt !== null && expiresAt <= at;
}

export function getExpiringLimit(now) {
  return new Date(now.getTime() + EXPIRING_DAY_COUNT * DAY_MS);
}

export function isExpiring(customerPackage, now) {
  return !isExpired(customerPackage, now) && isExpired(customerPackage, getExpiringLimit(now));
}

export function isNearlyUsed({ remainingQty, qty }) {
  return toHundredths(remainingQty) * 100 <= toHundredths(qty) * NEARLY_USED_PERCENT;
}

/** Returns the share of the price that `remainingQty` stands for, rounded half up. */
export function calculateRemainingValue({ priceIdr, remainingQty, qty }) {
  return Math.round((priceIdr * toHundredths(remainingQty)) / toHundredths(qty));
}

/** Moves `qty` from `remainingQty` to `expiredQty`, or back when it is negative. */
export function expireQuantity(customerPackage, qty) {
  return {
    ...customerPackage,
    remainingQty: addQuantities(customerPackage.remainingQty, -qty),
    expiredQty: addQuantities(customerPackage.expiredQty, qty),
  };
}

/** Orders by the earliest expiry, and then by the oldest sale. */
export function sortByExpiry(customerPackages) {
  const getExpiryMs = ({ expiresAt }) => expiresAt?.getTime() ?? Number.MAX_SAFE_INTEGER;
  return [...customerPackages].sort(
    (first, second) =>
      getExpiryMs(first) - getExpiryMs(second) || first.createdAt - second.createdAt,
  );
}
