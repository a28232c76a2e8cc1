// A contribution is the part of a summary, `{ id, kind, branchId, period, totals, names }`, that one
// record accounts for. `names` maps the entry keys in `totals` to display names, so that a report
// needs no lookup. An activity, `{ branchId, at, totals, names }`, counts in a day and its month.
// `lookups` is `{ getTimeZone(branchId), getHoldingBranchId(order, at) }`.
import { PERIOD_FORMATS, toZonedMoment } from "../businessDate.js";
import { OPEN_STATUSES } from "../orders/orderStatus.js";
import { toHundredths } from "../quantity.js";
import { getReportedServiceId, isWellFormedLine } from "./orderLines.js";
import { formatEntryKey } from "./totals.js";

const NON_STEP_STATUSES = ["received", "cancelled"];

function createContribution(kind, branchId, period, totals) {
  return { id: `${branchId}_${period ?? kind}`, kind, branchId, period, totals };
}

/** Returns `totals` for the day and the month of the instant `at`, in the branch's zone. */
function listPeriodContributions({ branchId, at, totals, names }, lookups) {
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
  ].map((contribution) => ({ ...contribution, names }));
}

function createStaffActivity(branchId, { staffId, staffName, at }, totals) {
  const key = formatEntryKey({ id: staffId });
  return { branchId, at, totals: { staff: { [key]: totals } }, names: { [key]: staffName } };
}

function listSalesActivities({ status, originBranchId: branchId, createdAt: at, lines, totalIdr }) {
  if (status === "cancelled") return [];
  const lineActivities = lines.filter(isWellFormedLine).map((line) => {
    const key = formatEntryKey({ id: getReportedServiceId(line), unit: line.unit });
    const totals = { qtyHundredths: toHundredths(line.qty), subtotalIdr: line.subtotalIdr };
    return { branchId, at, totals: { services: { [key]: totals } }, names: { [key]: line.name } };
  });
  return [{ branchId, at, totals: { salesIdr: totalIdr, orderCount: 1 } }, ...lineActivities];
}

function listOpenWorkContributions({ branchId, status, balanceIdr }) {
  const statusCounts = OPEN_STATUSES.includes(status) ? { [status]: 1 } : {};
  const receivables = balanceIdr > 0 ? { balanceIdr, orderCount: 1 } : {};
  return [
    createContribution("statusCounts", branchId, null, statusCounts),
    createContribution("receivables", branchId, null, receivables),
  ];
}

function listOrderActivities(order, lookups) {
  const steps = Object.entries(order.timeline)
    .filter(([status]) => !NON_STEP_STATUSES.includes(status))
    .map(([, stamp]) =>
      createStaffActivity(lookups.getHoldingBranchId(order, stamp.at), stamp, { stepCount: 1 }),
    );
  return [
    ...listSalesActivities(order),
    createStaffActivity(order.originBranchId, order.timeline.received, { orderCount: 1 }),
    ...steps,
  ];
}

function listPaymentActivities(payment) {
  const { branchId, method, amountIdr, createdAt: at } = payment;
  return [
    { branchId, at, totals: { revenueIdr: amountIdr, methodsIdr: { [method]: amountIdr } } },
    createStaffActivity(branchId, { ...payment, at }, { revenueIdr: amountIdr }),
  ];
}

function listExpenseActivities({ branchId, category, amountIdr, date, voided }) {
  if (voided) return [];
  const totals = { expensesIdr: amountIdr, categoriesIdr: { [category]: amountIdr } };
  return [{ branchId, at: date, totals }];
}

export function listContributions({ orders = [], payments = [], expenses = [] }, lookups) {
  const activities = [
    ...orders.flatMap((order) => listOrderActivities(order, lookups)),
    ...payments.flatMap(listPaymentActivities),
    ...expenses.flatMap(listExpenseActivities),
  ];
  // In time order, so that a renamed entry has its latest name.
  activities.sort((first, second) => first.at - second.at);
  return [
    ...activities.flatMap((activity) => listPeriodContributions(activity, lookups)),
    ...orders.flatMap(listOpenWorkContributions),
  ];
}
