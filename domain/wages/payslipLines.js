// A line is `{ item, hundredths, rateIdr, amountIdr }`, where `item` is a work item, "attendance" or
// "monthlyBase". The quantity of those two is in days. A correction is a line with a signed quantity,
// the `payslipId` whose period it corrects, and the range in which the difference lies.
import { sumBy } from "../collections.js";
import { getMonthRange, includesDate, listPeriods } from "../dateRange.js";
import { toHundredths } from "../quantity.js";
import { sumTotals } from "../reports/totals.js";
import { WORK_ITEMS } from "./workItems.js";

/**
 * Returns the line that takes the paid quantity from `paidHundredths` to `totalHundredths`. Both
 * totals are rounded, so that a period costs the same with any number of corrections.
 */
function createLine(item, ratesIdr, totalHundredths = 0, paidHundredths = 0) {
  const rateIdr = ratesIdr[item] ?? 0;
  const calculateAmount = (hundredths) => Math.round((hundredths * rateIdr) / 100);
  return {
    item,
    hundredths: totalHundredths - paidHundredths,
    rateIdr,
    amountIdr: calculateAmount(totalHundredths) - calculateAmount(paidHundredths),
  };
}

function isPayable({ hundredths, rateIdr }) {
  return hundredths !== 0 && rateIdr > 0;
}

export function sumWork(workByDate, range) {
  const dates = Object.keys(workByDate).filter((date) => includesDate(range, date));
  return sumTotals(dates.map((date) => workByDate[date]));
}

/** Rounds the month's running total, so that the parts of a month add up to exactly `rateIdr`. */
function createMonthlyBaseLine(month, isPaidDate, rateIdr) {
  const dates = listPeriods(getMonthRange(month), "day");
  const paidIndexes = dates.flatMap((date, index) => (isPaidDate(date) ? [index] : []));
  const prorateBase = (count) => Math.round((rateIdr * count) / dates.length);
  return {
    item: "monthlyBase",
    hundredths: toHundredths(paidIndexes.length),
    rateIdr,
    amountIdr: sumBy(paidIndexes, (index) => prorateBase(index + 1) - prorateBase(index)),
    month,
    monthDayCount: dates.length,
  };
}

export function listPeriodLines(period, base, inactiveRanges) {
  const { ratesIdr, quantities, attendanceDates } = period;
  const months = base.kind === "monthly" ? listPeriods(period, "month") : [];
  const isPaidDate = (date) =>
    includesDate(period, date) && !inactiveRanges.some((range) => includesDate(range, date));
  return [
    ...months.map((month) => createMonthlyBaseLine(month, isPaidDate, base.amountIdr)),
    createLine("attendance", ratesIdr, toHundredths(attendanceDates.length)),
    ...WORK_ITEMS.map((item) => createLine(item, ratesIdr, quantities[item])),
  ].filter(isPayable);
}

/** Returns the differences between the records of a paid `period` and its pay, at its own rates. */
export function listCorrections(period, { account, workByDate, attendanceDates }) {
  const { payslipId, firstDate, lastDate, ratesIdr } = period;
  const measureDay = (dates, date) => toHundredths(dates.includes(date) ? 1 : 0);
  const attendanceLines = account.recheckDates
    .filter((date) => includesDate(period, date))
    .sort()
    .map((date) => ({
      ...createLine(
        "attendance",
        ratesIdr,
        measureDay(attendanceDates, date),
        measureDay(period.attendanceDates, date),
      ),
      firstDate: date,
      lastDate: date,
    }));
  const quantities = sumWork(workByDate, period);
  const workLines = WORK_ITEMS.map((item) => ({
    ...createLine(item, ratesIdr, quantities[item], period.quantities[item]),
    firstDate,
    lastDate,
  }));
  return [...attendanceLines, ...workLines]
    .filter(isPayable)
    .map((line) => ({ ...line, payslipId }));
}
