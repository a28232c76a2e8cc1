import { getBusinessDate, shiftPeriod } from "../businessDate.js";
import { sumBy } from "../collections.js";
import { calculateChangePercent, calculateComparableRevenue } from "./comparison.js";
import { sumRevenue } from "./revenueSeries.js";

const TREND_DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

function getOffsetDate({ timeZone }, now, dayOffset) {
  return shiftPeriod(getBusinessDate(now, timeZone), dayOffset);
}

/** Returns the first and the last date that the trend of any of `branches` covers. */
export function getTrendRange(branches, now) {
  const dates = branches
    .flatMap((branch) => TREND_DAY_OFFSETS.map((offset) => getOffsetDate(branch, now, offset)))
    .sort();
  return [dates[0], dates.at(-1)];
}

/**
 * Returns `{ days, changePercent }`: the `{ date, revenueIdr }` of the last 7 days, and today's
 * change from the same span of yesterday. `summaries`, of days or of months, cover the trend's range.
 */
export function calculateRevenueTrend({ summaries, yesterdaySummaries, branches, now }) {
  const days = TREND_DAY_OFFSETS.map((offset) => ({
    date: getOffsetDate(branches[0], now, offset),
    revenueIdr: sumBy(branches, (branch) => {
      const date = getOffsetDate(branch, now, offset);
      const branchSummaries = summaries.filter(({ branchId }) => branchId === branch.id);
      return sumRevenue(branchSummaries, (key) => key.startsWith(date));
    }),
  }));
  const previousRevenueIdr = sumBy(branches, (branch) => {
    const period = getBusinessDate(now, branch.timeZone);
    return calculateComparableRevenue(yesterdaySummaries, { period, branch, now });
  });
  return {
    days,
    changePercent: calculateChangePercent(days.at(-1).revenueIdr, previousRevenueIdr),
  };
}
