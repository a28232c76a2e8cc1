// Invariants of one step, `{ name, staff, before, after }`, as `[description, actual, expected]`.
import { isDeepStrictEqual } from "node:util";
import { sumBy } from "../../../domain/collections.js";
import { calculateSummaries } from "../../../domain/reports/calculateSummaries.js";
import { sumWhere } from "../simulation/sumWhere.js";
import { MAX_DISCOUNT_PERCENT } from "./createShop.js";

// As in rules/business/orders.rules.
const CLIENT_ORDER_FIELDS = {
  recordPayment: [
    "revision",
    "revisionPaymentIds",
    "paidIdr",
    "balanceIdr",
    "hasBalance",
    "pointsEarned",
  ],
  receiveTransfer: ["revision", "revisionPaymentIds", "branchId"],
};

/** Returns `[previousRecord, record]` for each record that the step wrote. */
function listChanges({ before, after }, collectionName) {
  return after[collectionName]
    .map((record, index) => [before[collectionName][index], record])
    .filter(([previousRecord, record]) => previousRecord !== record);
}

function compareClientRevision(name, previousOrder, order) {
  if (!(name in CLIENT_ORDER_FIELDS)) return [];
  const deniedFields = Object.keys(order).filter(
    (field) =>
      !CLIENT_ORDER_FIELDS[name].includes(field) &&
      !isDeepStrictEqual(order[field], previousOrder[field]),
  );
  const paidPoints =
    order.hasBalance || order.driverHeldIdr > 0 || order.isOpeningDebt
      ? 0
      : Math.floor(order.paidIdr / 100);
  return [
    ["fields that the rules deny", deniedFields, []],
    ...(name === "recordPayment"
      ? [["pointsEarned by the rules", order.pointsEarned, paidPoints]]
      : []),
  ];
}

function countUncoveredPoints({ name, before }, previousOrder, order) {
  const { customerId, status, pointsRedeemed } = order;
  if (status === "cancelled" || name === "mergeCustomers") return 0;
  const { points } = before.customers.find(({ id }) => id === customerId);
  const spentPoints = previousOrder?.customerId === customerId ? previousOrder.pointsRedeemed : 0;
  return Math.max(pointsRedeemed - spentPoints - Math.max(points, 0), 0);
}

function getDiscountShare(order) {
  if (!order?.discountIdr) return 0;
  return order.discountPercent === null
    ? order.discountIdr / order.subtotalIdr
    : order.discountPercent / 100;
}

/** An owner's edit can raise the discount's share. A cashier's can keep that share, to the rupiah. */
function exceedsDiscountLimit(previousOrder, { discountIdr, subtotalIdr }) {
  const share = Math.max(MAX_DISCOUNT_PERCENT / 100, getDiscountShare(previousOrder));
  return discountIdr > Math.ceil(subtotalIdr * share);
}

function compareOrderChange(step, [previousOrder, order]) {
  if (order.isUnweighed) return [];
  const { name, staff } = step;
  const { totalIdr, rounding, writtenOffIdr, refundDueIdr } = order;
  return [
    ["remainder of the rounded total", totalIdr % (rounding?.stepIdr ?? 1), 0],
    ["rounding terms", rounding, previousOrder?.rounding ?? rounding],
    ["a write-off beside a refund due", Math.min(writtenOffIdr, refundDueIdr), 0],
    ["refundDueIdr after a refund", name === "refundOrder" ? refundDueIdr : 0, 0],
    [
      "redeemed points that the customer lacked",
      countUncoveredPoints(step, previousOrder, order),
      0,
    ],
    [
      "a cashier exceeded the discount limit",
      staff.role === "cashier" && exceedsDiscountLimit(previousOrder, order),
      false,
    ],
    ...compareClientRevision(name, previousOrder, order),
  ];
}

/** A trigger counts only the payments that a new revision or a new ledger entry lists. */
function comparePaymentIds(step) {
  const listNew = (collectionName) =>
    step.after[collectionName].slice(step.before[collectionName].length);
  const listedIds = [
    ...listChanges(step, "orders")
      .filter(([previousOrder, order]) => previousOrder?.revision !== order.revision)
      .flatMap(([, order]) => order.revisionPaymentIds),
    ...listNew("prepaidLedger").flatMap(({ payments }) => payments.map(({ id }) => id)),
  ];
  return [
    "listed payments",
    listedIds.sort(),
    listNew("payments")
      .map(({ id }) => id)
      .sort(),
  ];
}

function compareDeletion({ after }, [previousCustomer, customer]) {
  if (!customer.deleted || previousCustomer.deleted) return [];
  return ["balanceIdr", "refundDueIdr", "driverHeldIdr"].map((field) => [
    `${field} of a deleted customer`,
    sumWhere(after.orders, field, { customerId: customer.id }),
    0,
  ]);
}

export function compareStep(step) {
  const changedClosedSessions = listChanges(step, "cashSessions").filter(
    ([previousSession]) => previousSession?.status === "closed",
  );
  return [
    ...listChanges(step, "orders").flatMap((change) => compareOrderChange(step, change)),
    ...listChanges(step, "customers").flatMap((change) => compareDeletion(step, change)),
    comparePaymentIds(step),
    ["changed closed sessions", changedClosedSessions, []],
  ];
}

export function compareSummaries(records) {
  const { customers, cashSessions, payments } = records;
  const summaries = calculateSummaries(records);
  const sumSummaries = (kind, field) =>
    sumBy(summaries, (summary) => (summary.kind === kind && summary.totals[field]) || 0);
  const receivedIdr =
    sumBy(
      cashSessions.flatMap(({ paymentTotalsIdr }) => Object.values(paymentTotalsIdr)),
      Number,
    ) +
    sumBy(payments, ({ correctedSessionId, amountIdr }) => (correctedSessionId ? amountIdr : 0));
  return [
    ["summary revenueIdr", sumSummaries("month", "revenueIdr"), receivedIdr],
    [
      "summary salesIdr",
      sumSummaries("month", "salesIdr"),
      sumWhere(customers, "totalSpendIdr", {}),
    ],
    [
      "summary balanceIdr",
      sumSummaries("receivables", "balanceIdr"),
      sumWhere(customers, "balanceIdr", {}),
    ],
  ];
}
