import moment from "moment";
import { DomainError } from "./DomainError.js";

/** Minutes ahead of UTC. Indonesia has no daylight saving time. */
export const UTC_OFFSET_MINUTES = { WIB: 420, WITA: 480, WIT: 540 };
export const TIME_ZONES = Object.keys(UTC_OFFSET_MINUTES);

/** A period is a day, a month or a year in one of these formats. */
export const PERIOD_FORMATS = { day: "YYYY-MM-DD", month: "YYYY-MM", year: "YYYY" };

function getUtcOffset(timeZone) {
  if (!TIME_ZONES.includes(timeZone)) {
    throw new DomainError("date/invalid", `timeZone "${timeZone}" is not one of ${TIME_ZONES}`);
  }
  return UTC_OFFSET_MINUTES[timeZone];
}

/** Returns a moment that shows the instant `date` in `timeZone`, whatever the device's zone. */
export function toZonedMoment(date, timeZone) {
  const instant = moment.utc(date ?? null);
  if (!instant.isValid()) {
    throw new DomainError("date/invalid", `date ${date} is not a valid date`);
  }
  return instant.utcOffset(getUtcOffset(timeZone));
}

export function getBusinessDate(date, timeZone) {
  return toZonedMoment(date, timeZone).format(PERIOD_FORMATS.day);
}

/** Returns the number of business dates from `date` to `now`, and 0 when `date` is later. */
export function countElapsedDays(date, now, timeZone) {
  const start = toZonedMoment(date, timeZone).startOf("day");
  return Math.max(toZonedMoment(now, timeZone).diff(start, "days"), 0);
}

export function getBusinessMonth(date, timeZone) {
  return toZonedMoment(date, timeZone).format(PERIOD_FORMATS.month);
}

/** Returns "day", "month" or "year". */
export function getPeriodUnit(period) {
  const unit = Object.keys(PERIOD_FORMATS).find((candidate) =>
    moment.utc(period, PERIOD_FORMATS[candidate], true).isValid(),
  );
  if (!unit) {
    throw new DomainError("date/invalid", `period "${period}" is not a day, month or year`);
  }
  return unit;
}

/** Returns the period of `unit` that contains `period`, or the first one within it. */
export function getEnclosingPeriod(period, unit) {
  return moment.utc(period, PERIOD_FORMATS[getPeriodUnit(period)]).format(PERIOD_FORMATS[unit]);
}

/** Returns `period` in the unit of `currentPeriod`, preferring that one if `period` contains it. */
export function changePeriodUnit(period, currentPeriod) {
  if (currentPeriod.startsWith(period)) return currentPeriod;
  return getEnclosingPeriod(period, getPeriodUnit(currentPeriod));
}

/** Moves `period` by `count` of its own unit: `shiftPeriod("2027-01", -1)` is "2026-12". */
export function shiftPeriod(period, count) {
  const unit = getPeriodUnit(period);
  return moment.utc(period, PERIOD_FORMATS[unit]).add(count, unit).format(PERIOD_FORMATS[unit]);
}

/** Returns the instants that bound `period` in `timeZone`. `end` is exclusive. */
export function getPeriodRange(period, timeZone) {
  const unit = getPeriodUnit(period);
  const start = moment.utc(period, PERIOD_FORMATS[unit]).utcOffset(getUtcOffset(timeZone), true);
  return { start: start.toDate(), end: start.clone().add(1, unit).toDate() };
}

/** Noon stays on `businessDate` if a branch's time zone is corrected later. */
export function getNoon(businessDate, timeZone) {
  return moment.utc(getPeriodRange(businessDate, timeZone).start).add(12, "hours").toDate();
}
