// A contribution is the part of a summary, `{ id, kind, branchId, period, totals }`, that one record
// accounts for. `lookups` is `{ getTimeZone(branchId), getHoldingBranchId(order, at) }`.
import { PERIOD_FORMATS, toZonedMoment } from "../businessDate.js";
import { OPEN_STATUSES } from "../orders/orderStatus.js";
import { toHundredths } from "../quantity.js";
import { isWellFormedLine } from "./orderLines.js";
import { formatEntryKey, sumTotals } from "./totals.js";

const NON_STEP_STATUSES = ["received", "cancelled"];

function createContribution(kind, branchId, period, totals) {
  return { id: `${branchId}_${period ?? kind}`, kind, branchId, period, totals };
}

/** Returns `totals` for the day and the month of the instant `at`, in the branch's zone. */
function listPeriodContributions({ branchId, at, totals }, lookups) {
  const time = toZonedMoment(at, lookups.getTimeZone(branchId));
  const { revenueIdr } = totals;
  return [
    createContribution("day", branchId, time.format(PERIOD_FORMATS.day), {
      ...totals,
      ...(revenueIdr && { hourlyRevenueIdr: { [time.format("HH")]: revenueIdr } }),
    }),
    createContribution("month", branchId, time.format(PERIOD_FORMATS.month), {
      ...totals,
      ...(revenueIdr && { dailyRevenueIdr: { [time.format("DD")]: revenueIdr } }),
    }),
  ];
}

function createStaffTotals({ staffId, staffName }, totals) {
  return { staff: { [formatEntryKey({ id: staffId, name: staffName })]: totals } };
}

function createSalesTotals(order) {
  if (order.status === "cancelled") return {};
  const lineTotals = order.lines
    .filter(isWellFormedLine)
    .map(({ serviceId, name, unit, qty, subtotalIdr }) => ({
      [formatEntryKey({ id: serviceId, name, unit })]: {
        qtyHundredths: toHundredths(qty),
        subtotalIdr,
      },
    }));
  return { salesIdr: order.totalIdr, orderCount: 1, services: sumTotals(lineTotals) };
}

function listOpenWorkContributions({ branchId, status, balanceIdr }) {
  const statusCounts = OPEN_STATUSES.includes(status) ? { [status]: 1 } : {};
  const receivables = balanceIdr > 0 ? { balanceIdr, orderCount: 1 } : {};
  return [
    createContribution("statusCounts", branchId, null, statusCounts),
    createContribution("receivables", branchId, null, receivables),
  ];
}

function listOrderContributions(order, lookups) {
  const creation = {
    branchId: order.originBranchId,
    at: order.createdAt,
    totals: {
      ...createSalesTotals(order),
      ...createStaffTotals(order.timeline.received, { orderCount: 1 }),
    },
  };
  const steps = Object.entries(order.timeline)
    .filter(([status]) => !NON_STEP_STATUSES.includes(status))
    .map(([, stamp]) => ({
      branchId: lookups.getHoldingBranchId(order, stamp.at),
      at: stamp.at,
      totals: createStaffTotals(stamp, { stepCount: 1 }),
    }));
  return [
    ...[creation, ...steps].flatMap((activity) => listPeriodContributions(activity, lookups)),
    ...listOpenWorkContributions(order),
  ];
}

function listPaymentContributions(payment, lookups) {
  const { branchId, method, amountIdr, createdAt } = payment;
  const totals = {
    revenueIdr: amountIdr,
    methodsIdr: { [method]: amountIdr },
    ...createStaffTotals(payment, { revenueIdr: amountIdr }),
  };
  return listPeriodContributions({ branchId, at: createdAt, totals }, lookups);
}

function listExpenseContributions({ branchId, category, amountIdr, date, voided }, lookups) {
  if (voided) return [];
  const totals = { expensesIdr: amountIdr, categoriesIdr: { [category]: amountIdr } };
  return listPeriodContributions({ branchId, at: date, totals }, lookups);
}

export function listContributions({ orders = [], payments = [], expenses = [] }, lookups) {
  return [
    ...orders.flatMap((order) => listOrderContributions(order, lookups)),
    ...payments.flatMap((payment) => listPaymentContributions(payment, lookups)),
    ...expenses.flatMap((expense) => listExpenseContributions(expense, lookups)),
  ];
}
