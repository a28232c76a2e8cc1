import { countElapsedDays } from "../businessDate.js";
import { sumBy } from "../collections.js";
import { formatRupiah } from "../money.js";
import { canChangeOrder } from "../orders/orderAccess.js";

export const MAX_UNPAID_ORDER_COUNT = 200;

const AGE_BRACKETS = [
  { name: "overMonth", minDays: 31 },
  { name: "overWeek", minDays: 8 },
  { name: "recent", minDays: 0 },
];

/** Returns `{ ageDays, bracket }`, counting business dates in `timeZone` since `createdAt`. */
export function getReceivableAge(createdAt, now, timeZone) {
  const ageDays = countElapsedDays(createdAt, now, timeZone);
  return { ageDays, bracket: AGE_BRACKETS.find(({ minDays }) => ageDays >= minDays).name };
}

export function sumBalances(orders) {
  return sumBy(orders, ({ balanceIdr }) => balanceIdr);
}

/**
 * Returns the `unpaidOrders` that `staff` can settle with one tender. They share one branch:
 * `preferredBranchId` if it holds any, or else that of the first payable order.
 */
export function selectSettlementOrders(staff, unpaidOrders, preferredBranchId) {
  const payableOrders = unpaidOrders.filter((order) => canChangeOrder(staff, order));
  const firstOrder =
    payableOrders.find(({ branchId }) => branchId === preferredBranchId) ?? payableOrders[0];
  return payableOrders.filter(({ branchId }) => branchId === firstOrder.branchId);
}

/** Returns a reminder that lists `orders`. Messages to customers are in Indonesian. */
export function formatBalanceReminder({ businessName, customerName, orders }) {
  return [
    `Halo ${customerName}, berikut sisa tagihan laundry Anda di ${businessName}:`,
    orders.map(({ code, balanceIdr }) => `${code}: ${formatRupiah(balanceIdr)}`).join("\n"),
    `Total ${formatRupiah(sumBalances(orders))}. Terima kasih.`,
  ].join("\n\n");
}
