// An interval is an hour (`2027-01-08T14`) or a day. Its key sorts by time, and starts with the key
// of each period that contains it.
import moment from "moment";
import { getPeriodUnit, toZonedMoment } from "../businessDate.js";
import { sumBy } from "../collections.js";

function listIntervals({ kind, period, totals }) {
  const [separator, revenuesIdr = {}] =
    kind === "day" ? ["T", totals.hourlyRevenueIdr] : ["-", totals.dailyRevenueIdr];
  return Object.entries(revenuesIdr).map(([suffix, revenueIdr]) => ({
    key: `${period}${separator}${suffix}`,
    revenueIdr,
  }));
}

function sumRevenue(intervals) {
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
  const intervals = summaries.flatMap(listIntervals);
  return listSeriesKeys(period).map((key) => ({
    key,
    revenueIdr: sumRevenue(intervals.filter((interval) => interval.key.startsWith(key))),
  }));
}

/** Returns the revenue of `summaries` up to and including the interval one `unit` before `now`. */
export function calculateComparableRevenue(summaries, { unit, now, timeZone }) {
  const lastKey = toZonedMoment(now, timeZone).subtract(1, unit).format("YYYY-MM-DDTHH");
  return sumRevenue(summaries.flatMap(listIntervals).filter(({ key }) => key <= lastKey));
}
