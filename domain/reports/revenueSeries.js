// An interval is a minute (`2027-01-08T14:05`) or a day. Its key sorts by time, and starts with the key
// of each period that contains it.
import moment from "moment";
import { getPeriodUnit } from "../businessDate.js";
import { sumBy } from "../collections.js";

function listIntervals({ kind, period, totals }) {
  const [separator, revenuesIdr = {}] =
    kind === "day" ? ["T", totals.minutelyRevenueIdr] : ["-", totals.dailyRevenueIdr];
  return Object.entries(revenuesIdr).map(([suffix, revenueIdr]) => ({
    key: `${period}${separator}${suffix}`,
    revenueIdr,
  }));
}

/** Sums the intervals of `summaries` for which `isIncluded(key)` is true. */
export function sumRevenue(summaries, isIncluded) {
  const intervals = summaries.flatMap(listIntervals).filter(({ key }) => isIncluded(key));
  return sumBy(intervals, ({ revenueIdr }) => revenueIdr);
}

function listNumberedKeys(prefix, firstNumber, count) {
  return Array.from(
    { length: count },
    (_, index) => prefix + String(firstNumber + index).padStart(2, "0"),
  );
}

function listSeriesKeys(period) {
  const unit = getPeriodUnit(period);
  if (unit === "day") return listNumberedKeys(`${period}T`, 0, 24);
  return listNumberedKeys(
    `${period}-`,
    1,
    unit === "month" ? moment.utc(period).daysInMonth() : 12,
  );
}

/** Returns `{ key, revenueIdr }` for each hour of a day, day of a month, or month of a year. */
export function calculateRevenueSeries(period, summaries) {
  return listSeriesKeys(period).map((key) => ({
    key,
    revenueIdr: sumRevenue(summaries, (intervalKey) => intervalKey.startsWith(key)),
  }));
}
