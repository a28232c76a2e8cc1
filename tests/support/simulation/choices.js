// Random choices for the `createInput(context)` of an operation.
import { OPEN_STATUSES } from "../../../domain/orders/orderStatus.js";
import { PAYMENT_METHODS } from "../../../domain/payments/payment.js";

export const REASON = "Simulasi";

// Choosing among the newest records makes devices act on the same one at the same time.
const RECENT_RECORD_COUNT = 3;
const NON_CASH_METHODS = PAYMENT_METHODS.filter((method) => method !== "cash");

export function pickRecent({ random, records }, collection, isEligible) {
  return random.pickItem(records[collection].filter(isEligible).slice(-RECENT_RECORD_COUNT));
}

export function pickOrder(context, isEligible) {
  return pickRecent(
    context,
    "orders",
    (order) => order.branchId === context.branch.id && isEligible(order),
  );
}

export function pickOpenOrder(context) {
  return pickOrder(context, (order) => OPEN_STATUSES.includes(order.status));
}

function createCashTender(random, balanceIdr) {
  return { method: "cash", tenderedIdr: random.nextInteger(1, Math.ceil(balanceIdr / 200)) * 500 };
}

function createNonCashTender(random, tenderedIdr) {
  return { method: random.pickItem(NON_CASH_METHODS), tenderedIdr };
}

/** Returns a tender that pays `balanceIdr` in part, exactly, or in cash with change. */
export function createTender(random, balanceIdr) {
  if (random.nextBoolean(0.6)) return createCashTender(random, balanceIdr);
  return createNonCashTender(
    random,
    random.pickItem([balanceIdr, random.nextInteger(1, balanceIdr)]),
  );
}

/** Returns one tender, or a split between another method and cash. */
export function createTenders(random, balanceIdr) {
  if (random.nextBoolean(0.6)) return [createTender(random, balanceIdr)];
  const nonCashIdr = random.nextInteger(1, balanceIdr - 1);
  return [
    createNonCashTender(random, nonCashIdr),
    createCashTender(random, balanceIdr - nonCashIdr),
  ];
}
