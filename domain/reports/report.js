import { getBusinessDate } from "../businessDate.js";
import { sumBy } from "../collections.js";
import { compareRevenue } from "./comparison.js";
import { listEntries } from "./entries.js";
import { calculateRevenueSeries } from "./revenueSeries.js";
import { isZero, mapTotals, parseEntryKey, sumTotals } from "./totals.js";

export function sumSummaries(summaries) {
  return sumTotals(summaries.map(({ totals }) => totals));
}

function filterByPeriod(summaries, period) {
  return summaries.filter((summary) => summary.period.startsWith(period));
}

function filterByBranch(summaries, branch) {
  return summaries.filter(({ branchId }) => branchId === branch.id);
}

function sortDescending(rows, field) {
  return [...rows].sort((first, second) => second[field] - first[field]);
}

export function getFigures({ revenueIdr = 0, salesIdr = 0, orderCount = 0, expensesIdr = 0 }) {
  return { revenueIdr, salesIdr, orderCount, expensesIdr, netIdr: revenueIdr - expensesIdr };
}

export function getPackageSales({ prepaid }) {
  return prepaid?.packageSale?.packageValueIdr ?? 0;
}

function listAmounts(amountsIdr = {}) {
  const rows = Object.entries(amountsIdr).map(([id, amountIdr]) => ({ id, amountIdr }));
  return sortDescending(rows, "amountIdr");
}

function listServices(summaries) {
  const rows = listEntries(summaries, "services", { qtyHundredths: 0, subtotalIdr: 0 }).map(
    ({ qtyHundredths, ...row }) => ({ ...row, qty: qtyHundredths / 100 }),
  );
  return sortDescending(rows, "subtotalIdr");
}

function sumWeight({ services = {} }) {
  const entries = Object.entries(services).filter(([key]) => parseEntryKey(key).unit === "kg");
  return sumBy(entries, ([, { qtyHundredths = 0 }]) => qtyHundredths) / 100;
}

/** A row's `work` maps each stage to the quantity of each unit. */
function listStaff(summaries) {
  const defaults = { orderCount: 0, revenueIdr: 0, workHundredths: {} };
  const rows = listEntries(summaries, "staff", defaults).map(({ workHundredths, ...row }) => ({
    ...row,
    work: mapTotals(workHundredths, (hundredths) => hundredths / 100),
  }));
  return sortDescending(sortDescending(rows, "orderCount"), "revenueIdr");
}

function listBranches(summaries, branches) {
  const rows = branches.map((branch) => ({
    id: branch.id,
    name: branch.name,
    ...getFigures(sumSummaries(filterByBranch(summaries, branch))),
  }));
  return sortDescending(rows, "revenueIdr");
}

/**
 * Returns the report of `period`. `summaries` cover it and the previous period, in time order. An
 * unfinished month or year also needs `cutoffSummaries`, the day summaries of `listCutoffDates`.
 */
export function calculateReport({ period, summaries, cutoffSummaries = [], branches, now }) {
  const currentSummaries = filterByPeriod(summaries, period);
  const totals = sumSummaries(currentSummaries);
  const figures = getFigures(totals);
  const packageSalesIdr = getPackageSales(totals);
  const services = listServices(currentSummaries);

  return {
    period,
    totals,
    isEmpty: isZero(totals),
    ...figures,
    comparison: compareRevenue(figures.revenueIdr, {
      period,
      summaries: [...summaries, ...cutoffSummaries],
      branches,
      now,
    }),
    series: calculateRevenueSeries(period, currentSummaries),
    methods: listAmounts(totals.methodsIdr),
    categories: listAmounts(totals.categoriesIdr),
    services,
    packageSalesIdr,
    // Discounts, redemptions, fees and rounding, so that the services add up to the sales.
    salesAdjustmentIdr:
      figures.salesIdr - packageSalesIdr - sumBy(services, ({ subtotalIdr }) => subtotalIdr),
    staff: listStaff(currentSummaries),
    branches: listBranches(currentSummaries, branches),
  };
}

/** Returns the business dates of `branches` at `now`: two when only some have passed midnight. */
export function listCurrentDates(branches, now) {
  return [...new Set(branches.map(({ timeZone }) => getBusinessDate(now, timeZone)))];
}

/** Sums each branch's day summary for its own business date at `now`. */
export function calculateTodayFigures({ summaries, branches, now }) {
  const todaySummaries = branches.flatMap((branch) =>
    filterByPeriod(filterByBranch(summaries, branch), getBusinessDate(now, branch.timeZone)),
  );
  const totals = sumSummaries(todaySummaries);
  return {
    ...getFigures(totals),
    weightKg: sumWeight(totals),
    branches: listBranches(todaySummaries, branches),
  };
}
