import { getBusinessDate, shiftPeriod } from "../businessDate.js";
import { sumBy } from "../collections.js";
import { calculateChangePercent, calculateComparableRevenue } from "./comparison.js";
import { sumRevenue } from "./revenueSeries.js";

const EARLIER_DAY_OFFSETS = [-6, -5, -4, -3, -2];

function getOffsetDate({ timeZone }, now, dayOffset) {
  return shiftPeriod(getBusinessDate(now, timeZone), dayOffset);
}

/** Returns the range of the trend's days before yesterday, in any of `branches`. */
export function getEarlierTrendRange(branches, now) {
  const dates = branches
    .flatMap((branch) => EARLIER_DAY_OFFSETS.map((offset) => getOffsetDate(branch, now, offset)))
    .sort();
  return { firstDate: dates[0], lastDate: dates.at(-1) };
}

/**
 * Returns `{ days, changePercent }`: the `{ date, revenueIdr }` of the last 7 days, and today's
 * change from the same span of yesterday. `earlierSummaries` are of days or of months.
 */
export function calculateRevenueTrend({
  earlierSummaries,
  yesterdaySummaries,
  todaySummaries,
  branches,
  now,
}) {
  function calculateDay(summaries, offset) {
    return {
      date: getOffsetDate(branches[0], now, offset),
      revenueIdr: sumBy(branches, (branch) => {
        const date = getOffsetDate(branch, now, offset);
        const branchSummaries = summaries.filter(({ branchId }) => branchId === branch.id);
        return sumRevenue(branchSummaries, (key) => key.startsWith(date));
      }),
    };
  }

  const days = [
    ...EARLIER_DAY_OFFSETS.map((offset) => calculateDay(earlierSummaries, offset)),
    calculateDay(yesterdaySummaries, -1),
    calculateDay(todaySummaries, 0),
  ];
  const previousRevenueIdr = sumBy(branches, (branch) => {
    const period = getBusinessDate(now, branch.timeZone);
    return calculateComparableRevenue(yesterdaySummaries, { period, branch, now });
  });
  return {
    days,
    changePercent: calculateChangePercent(days.at(-1).revenueIdr, previousRevenueIdr),
  };
}
