import { getBusinessDate, getPeriodUnit, shiftPeriod } from "../businessDate.js";
import { groupBy, sumBy } from "../collections.js";
import { calculateComparableRevenue, calculateRevenueSeries } from "./revenueSeries.js";
import { isZero, parseEntryKey, sumTotals } from "./totals.js";

function sumSummaries(summaries) {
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

function getFigures({ revenueIdr = 0, salesIdr = 0, orderCount = 0, expensesIdr = 0 }) {
  return { revenueIdr, salesIdr, orderCount, expensesIdr, netIdr: revenueIdr - expensesIdr };
}

function listAmounts(amountsIdr = {}) {
  const rows = Object.entries(amountsIdr).map(([id, amountIdr]) => ({ id, amountIdr }));
  return sortDescending(rows, "amountIdr");
}

/** Sums the entries in `field`. A renamed service or staff member is one row, with the last name. */
function listEntries(summaries, field, defaults) {
  const entries = summaries.flatMap((summary) =>
    Object.entries(summary.totals[field] ?? {}).map(([key, totals]) => ({
      identity: { ...parseEntryKey(key), name: summary.names[key] },
      totals,
    })),
  );
  const groups = groupBy(entries, ({ identity }) => `${identity.id}/${identity.unit}`);
  return [...groups.values()].flatMap((group) => {
    const totals = sumSummaries(group);
    return isZero(totals) ? [] : { ...group.at(-1).identity, ...defaults, ...totals };
  });
}

function listServices(summaries) {
  const rows = listEntries(summaries, "services", { qtyHundredths: 0, subtotalIdr: 0 }).map(
    ({ qtyHundredths, ...row }) => ({ ...row, qty: qtyHundredths / 100 }),
  );
  return sortDescending(rows, "subtotalIdr");
}

function listStaff(summaries) {
  const rows = listEntries(summaries, "staff", { orderCount: 0, stepCount: 0, revenueIdr: 0 });
  return sortDescending(sortDescending(rows, "stepCount"), "revenueIdr");
}

function listBranches(summaries, branches) {
  const rows = branches.map((branch) => ({
    id: branch.id,
    name: branch.name,
    ...getFigures(sumSummaries(filterByBranch(summaries, branch))),
  }));
  return sortDescending(rows, "revenueIdr");
}

function compareRevenue(revenueIdr, { period, summaries, branches, now }) {
  const unit = getPeriodUnit(period);
  const previousSummaries = filterByPeriod(summaries, shiftPeriod(period, -1));
  const previousRevenueIdr = sumBy(branches, (branch) =>
    calculateComparableRevenue(filterByBranch(previousSummaries, branch), {
      unit,
      now,
      timeZone: branch.timeZone,
    }),
  );
  const changeIdr = revenueIdr - previousRevenueIdr;
  return {
    previousRevenueIdr,
    changePercent:
      previousRevenueIdr > 0 ? Math.round((changeIdr * 100) / previousRevenueIdr) : null,
    isPartial: branches.some(({ timeZone }) => getBusinessDate(now, timeZone).startsWith(period)),
  };
}

/** Returns the report of `period`. `summaries` cover it and the previous period, in time order. */
export function calculateReport({ period, summaries, branches, now }) {
  const currentSummaries = filterByPeriod(summaries, period);
  const totals = sumSummaries(currentSummaries);
  const figures = getFigures(totals);

  return {
    period,
    isEmpty: isZero(totals),
    ...figures,
    comparison: compareRevenue(figures.revenueIdr, { period, summaries, branches, now }),
    series: calculateRevenueSeries(period, currentSummaries),
    methods: listAmounts(totals.methodsIdr),
    categories: listAmounts(totals.categoriesIdr),
    services: listServices(currentSummaries),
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
  return getFigures(sumSummaries(todaySummaries));
}
