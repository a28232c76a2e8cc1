import { DomainError } from "../DomainError.js";
import { planOrderRevision } from "../orders/planOrderRevision.js";
import { planSurplusWrites } from "../prepaid/planSurplus.js";
import { splitSurplus } from "../prepaid/surplus.js";
import { sumBalances } from "../receivables/receivables.js";
import { mergeWrites } from "../writes.js";
import {
  allocatePayment,
  assertExpectedBalance,
  calculateTenderPayments,
  getPaymentId,
} from "./payment.js";
import { assertOrderPayable } from "./planPayment.js";

function assertSettleable(staff, orders, expectedBalanceIdr) {
  orders.forEach((order) => assertOrderPayable(staff, order));
  if (orders.some(({ customerId }) => customerId !== orders[0].customerId)) {
    throw new DomainError("input/invalid", "orderIds belong to more than one customer");
  }
  assertExpectedBalance(sumBalances(orders), expectedBalanceIdr);
}

/** Splits each of `tenderPayments` over `orders`, in their order, into shares with an `orderId`. */
function allocateTenderPayments(tenderPayments, orders) {
  const balancesIdr = orders.map(({ balanceIdr }) => balanceIdr);
  const shares = [];
  for (const payment of tenderPayments) {
    const { allocationsIdr } = allocatePayment(payment.amountIdr, balancesIdr);
    for (const [index, amountIdr] of allocationsIdr.entries()) {
      if (amountIdr === 0) continue;
      balancesIdr[index] -= amountIdr;
      // An order's receipt shows the change only when the tender paid no other order.
      const tenderedIdr = orders.length === 1 ? payment.tenderedIdr : amountIdr;
      shares.push({ ...payment, orderId: orders[index].id, amountIdr, tenderedIdr });
    }
  }
  return shares;
}

/**
 * Spreads `tenders` over one customer's orders, oldest first. `records` is
 * `{ business, staff, orders, customer, cashSession }`, with `branch` and `receiptCounter` for a
 * surplus. Returns `{ tenderPayments, surplus, writes }`.
 */
export function planSettlement(records, input, at) {
  const { saveId, expectedBalanceIdr } = input;
  assertSettleable(records.staff, records.orders, expectedBalanceIdr);
  const orders = [...records.orders].sort((first, second) => first.createdAt - second.createdAt);
  const { tenders, surplus } = splitSurplus(expectedBalanceIdr, input);
  const tenderPayments = calculateTenderPayments(expectedBalanceIdr, tenders);
  const shares = allocateTenderPayments(tenderPayments, orders).map((share, index) => ({
    ...share,
    id: getPaymentId(saveId, index),
    settlementId: saveId,
  }));

  const plans = [];
  let { customer } = records;
  for (const order of orders) {
    const payments = shares.filter(({ orderId }) => orderId === order.id);
    if (payments.length === 0) continue;
    const plan = planOrderRevision(
      { ...records, order, customer },
      { orderId: order.id, payments, at },
    );
    plans.push(plan);
    customer = plan.customer;
  }
  const paidOrders = plans.map(({ order }) => order);
  const writes = mergeWrites([
    ...plans.flatMap((plan) => plan.writes),
    ...planSurplusWrites({ ...records, customer }, { saveId, surplus, orders: paidOrders }, at),
  ]);
  return { tenderPayments, surplus, writes };
}
