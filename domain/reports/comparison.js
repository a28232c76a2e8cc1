import { getBusinessDate, getPeriodUnit, shiftPeriod, toZonedMoment } from "../businessDate.js";
import { sumBy } from "../collections.js";
import { sumRevenue } from "./revenueSeries.js";

/** Returns the key of the minute that lies one `unit` before `now`. */
function getCutoffKey(unit, now, timeZone) {
  const time = toZonedMoment(now, timeZone);
  const cutoff = time.clone().subtract(1, unit);
  // By 30 March, a span as long as all of February has passed.
  const isPastMonthEnd = unit !== "day" && cutoff.date() < time.date();
  return (isPastMonthEnd ? cutoff.endOf("day") : cutoff).format("YYYY-MM-DDTHH:mm");
}

function getDateOfKey(minuteKey) {
  return minuteKey.split("T")[0];
}

/** Returns the dates within which the comparison with the `unit` before `now` ends. */
export function listCutoffDates(unit, branches, now) {
  const dates = branches.map(({ timeZone }) => getDateOfKey(getCutoffKey(unit, now, timeZone)));
  return [...new Set(dates)];
}

export function isUnfinishedPeriod(period, branches, now) {
  return branches.some(({ timeZone }) => getBusinessDate(now, timeZone).startsWith(period));
}

/**
 * Returns `branch`'s revenue in the period before `period`, over the span of `period` that has
 * passed at `now`. Month summaries need the day summary of the cutoff date beside them.
 */
export function calculateComparableRevenue(summaries, { period, branch, now }) {
  const cutoffKey = getCutoffKey(getPeriodUnit(period), now, branch.timeZone);
  const previousPeriod = shiftPeriod(period, -1);
  return sumRevenue(
    summaries.filter(({ branchId }) => branchId === branch.id),
    (key) => key.startsWith(previousPeriod) && key <= cutoffKey && key !== getDateOfKey(cutoffKey),
  );
}

/** Returns null without previous revenue. */
export function calculateChangePercent(revenueIdr, previousRevenueIdr) {
  if (previousRevenueIdr <= 0) return null;
  return Math.round(((revenueIdr - previousRevenueIdr) * 100) / previousRevenueIdr);
}

export function compareRevenue(revenueIdr, { period, summaries, branches, now }) {
  const previousRevenueIdr = sumBy(branches, (branch) =>
    calculateComparableRevenue(summaries, { period, branch, now }),
  );
  return {
    previousRevenueIdr,
    changePercent: calculateChangePercent(revenueIdr, previousRevenueIdr),
    isPartial: isUnfinishedPeriod(period, branches, now),
  };
}
