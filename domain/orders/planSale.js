import { createLastVisitFields } from "../customers/customer.js";
import { assertRedeemable } from "../loyalty/points.js";
import { calculateTenderPayments, getPaymentId, sumPayments } from "../payments/payment.js";
import { planSurplusWrites } from "../prepaid/planSurplus.js";
import { splitSurplus, toSurplusResult } from "../prepaid/surplus.js";
import { mergeWrites, planUpdate } from "../writes.js";
import { planOrderRevision } from "./planOrderRevision.js";

/** An unweighed order keeps the customer's usual service, and a weighing keeps a later visit. */
function createVisitFields({ customer, order: previousOrder }, order) {
  if (order.isUnweighed) return { lastVisitAt: order.createdAt };
  return previousOrder && customer.lastVisitAt > order.createdAt
    ? {}
    : createLastVisitFields(order);
}

/**
 * Plans the revision `change` that creates or weighs an order, with the payments of `input.tenders`
 * and their surplus. `change.fields` holds the price fields.
 */
export function planSale(records, input, change) {
  const { saveId } = input;
  const { totalIdr, pointsRedeemed } = change.fields;
  assertRedeemable(records.customer, pointsRedeemed);

  const { tenders, surplus } = splitSurplus(totalIdr, input);
  const payments = calculateTenderPayments(totalIdr, tenders).map((payment, index) => ({
    ...payment,
    id: getPaymentId(saveId, index),
  }));
  const plan = planOrderRevision(records, { ...change, payments });
  const activityWrite = planUpdate(`customers/${records.customer.id}`, {
    ...createVisitFields(records, plan.order),
    lastActiveAt: change.at,
  });
  const surplusWrites = planSurplusWrites(
    { ...records, customer: plan.customer },
    { saveId, surplus, orders: [plan.order] },
    change.at,
  );
  return {
    ...plan,
    surplus,
    writes: mergeWrites([...plan.writes, ...surplusWrites, activityWrite]),
  };
}

export function toSaleResult({ order: { id: orderId, code, totalIdr }, payments, surplus }) {
  const { changeIdr } = sumPayments(payments);
  return { orderId, code, totalIdr, changeIdr, ...toSurplusResult(surplus) };
}
