import moment from "moment";
import "moment/locale/id.js";
import { getPeriodUnit, PERIOD_FORMATS, toZonedMoment } from "./businessDate.js";

const DATE_STYLES = {
  time: "HH.mm",
  dayMonth: "D MMM",
  date: "D MMM YYYY",
  longDate: "D MMMM YYYY",
  weekday: "dddd",
  weekdayDayMonth: "ddd, D MMM",
  weekdayDate: "dddd, D MMMM",
  dayMonthTime: "D MMM, HH.mm",
  dateTime: "D MMM YYYY, HH.mm",
  weekdayDateTime: "ddd, D MMM [·] HH.mm",
  shortMonth: "MMM",
  month: "MMMM",
  monthYear: "MMMM YYYY",
  year: "YYYY",
};

export function includesTime(style) {
  return DATE_STYLES[style].includes("HH");
}

/** Formats the instant `date` in `timeZone`. `style` is a key of DATE_STYLES. */
export function formatDate(date, style, { timeZone, language }) {
  return toZonedMoment(date, timeZone).locale(language).format(DATE_STYLES[style]);
}

/** Formats a `YYYY-MM-DD`, `YYYY-MM` or `YYYY` period. `style` is a key of DATE_STYLES. */
export function formatPeriod(period, style, language) {
  const format = PERIOD_FORMATS[getPeriodUnit(period)];
  return moment.utc(period, format).locale(language).format(DATE_STYLES[style]);
}
