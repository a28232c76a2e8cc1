import { isDeepStrictEqual } from "node:util";
import { sumBy } from "../../../domain/collections.js";
import { PAYMENT_METHODS } from "../../../domain/payments/payment.js";
import { calculateSummaries, mergeSummaries } from "../../../domain/reports/calculateSummaries.js";

const COLLECTIONS = [
  "branches",
  "orders",
  "payments",
  "cashSessions",
  "cashMovements",
  "expenses",
  "customers",
  "pointsLedger",
  "transfers",
  "summaries",
];

export async function readBusinessRecords(business) {
  return Object.fromEntries(
    await Promise.all(COLLECTIONS.map(async (name) => [name, await business.list(name)])),
  );
}

/** Sums `field` over the records that have every value in `filter`. */
function sumWhere(records, field, filter) {
  const conditions = Object.entries(filter);
  const isMatch = (record) => conditions.every(([key, value]) => record[key] === value);
  return sumBy(records.filter(isMatch), (record) => record[field]);
}

// Each function below returns comparisons, `[description, actual, expected]`.

function compareOrders({ orders, payments }) {
  return orders.flatMap((order) => {
    const paidIdr = sumWhere(payments, "amountIdr", { orderId: order.id });
    const totalIdr =
      sumWhere(order.lines, "subtotalIdr", {}) - order.discountIdr - order.redeemedValueIdr;
    const owedIdr = order.status === "cancelled" ? 0 : totalIdr;
    return [
      [`order ${order.code} paidIdr`, order.paidIdr, paidIdr],
      [`order ${order.code} totalIdr`, order.totalIdr, totalIdr],
      [`order ${order.code} balanceIdr`, order.balanceIdr, Math.max(owedIdr - paidIdr, 0)],
      [`order ${order.code} refundDueIdr`, order.refundDueIdr, Math.max(paidIdr - owedIdr, 0)],
      [
        `order ${order.code} pointsEarned`,
        order.pointsEarned,
        paidIdr >= owedIdr ? Math.floor(owedIdr / 100) : 0,
      ],
    ];
  });
}

function compareCashSessions({ cashSessions, payments, expenses, cashMovements }) {
  return cashSessions.flatMap(({ id: sessionId, ...cashSession }) => {
    const totalsIdr = Object.fromEntries(
      PAYMENT_METHODS.map((method) => [
        method,
        sumWhere(payments, "amountIdr", { sessionId, method }),
      ]),
    );
    const expensesIdr = sumWhere(expenses, "amountIdr", { sessionId, voided: null });
    const movementsIdr = sumWhere(cashMovements, "amountIdr", { sessionId });
    const expectedCashIdr = cashSession.openingIdr + totalsIdr.cash - expensesIdr + movementsIdr;
    const varianceIdr =
      cashSession.status === "closed" ? cashSession.closingCountIdr - expectedCashIdr : null;
    return [
      [
        `cash session ${sessionId} paymentTotalsIdr`,
        { ...cashSession.paymentTotalsIdr },
        totalsIdr,
      ],
      [`cash session ${sessionId} expensesIdr`, cashSession.expensesIdr, expensesIdr],
      [`cash session ${sessionId} movementsIdr`, cashSession.movementsIdr, movementsIdr],
      [`cash session ${sessionId} varianceIdr`, cashSession.varianceIdr, varianceIdr],
      [`cash session ${sessionId} has negative cash`, expectedCashIdr < 0, false],
    ];
  });
}

function compareCustomers({ customers, orders, pointsLedger, branches }) {
  const activeOrders = orders.filter((order) => order.status !== "cancelled");
  return customers.flatMap(({ id: customerId, points, balanceIdr, branchBalancesIdr }) => [
    [
      `customer ${customerId} points by ledger`,
      points,
      sumWhere(pointsLedger, "delta", { customerId }),
    ],
    [
      `customer ${customerId} points by orders`,
      points,
      sumWhere(activeOrders, "pointsEarned", { customerId }) -
        sumWhere(activeOrders, "pointsRedeemed", { customerId }),
    ],
    [
      `customer ${customerId} balanceIdr`,
      balanceIdr,
      sumWhere(orders, "balanceIdr", { customerId }),
    ],
    ...branches.map(({ id: branchId }) => [
      `customer ${customerId} balance in ${branchId}`,
      branchBalancesIdr[branchId] ?? 0,
      sumWhere(orders, "balanceIdr", { customerId, branchId }),
    ]),
  ]);
}

function compareOrderCodes({ orders, branches }) {
  return branches.map((branch) => {
    const numbers = orders
      .filter((order) => order.originBranchId === branch.id)
      .map((order) => Number(order.code.split("-")[1]));
    const missingNumbers = numbers
      .map((_, index) => index + 1)
      .filter((number) => !numbers.includes(number));
    return [`branch ${branch.id} missing code numbers`, missingNumbers, []];
  });
}

/** Returns a description of each stored total that disagrees with the records that it sums. */
export function findRecordViolations(records) {
  return [compareOrders, compareCashSessions, compareCustomers, compareOrderCodes]
    .flatMap((compare) => compare(records))
    .filter(([, actual, expected]) => !isDeepStrictEqual(actual, expected))
    .map(
      ([description, actual, expected]) =>
        `${description}: ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`,
    );
}

/** Like findRecordViolations, and also compares the summaries with a recomputation. */
export function findViolations(records) {
  const areSummariesEqual = isDeepStrictEqual(
    mergeSummaries(records.summaries),
    calculateSummaries(records),
  );
  return [
    ...findRecordViolations(records),
    ...(areSummariesEqual ? [] : ["summaries differ from a recomputation"]),
  ];
}
