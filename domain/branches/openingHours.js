import { z } from "zod";
import { toZonedMoment } from "../businessDate.js";
import { DomainError } from "../DomainError.js";
import { createParserSchema } from "../fieldSchemas.js";
import { normalizeText } from "../text.js";

/** From Monday, numbered as `Date.getDay` does. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

/** Returns "08:00" for `8`, `8.00`, `08:00` or `0800`. */
function parseTimeOfDay(input) {
  const [, hours, minutes = "00"] =
    /^([01]?\d|2[0-4])(?:[.:,]?([0-5]\d))?$/.exec(normalizeText(input)) ?? [];
  const time = hours && `${hours.padStart(2, "0")}:${minutes}`;
  if (!time || time > "24:00") {
    throw new DomainError("branch/invalid-time", `input "${input}" is not a time of day`);
  }
  return time;
}

export function formatTimeOfDay(time) {
  return time.replace(":", ".");
}

/** A `closesAt` that is not after `opensAt` is on the next day. */
export const openingHoursSchema = z.object({
  opensAt: createParserSchema(parseTimeOfDay),
  closesAt: createParserSchema(parseTimeOfDay),
  closedWeekdays: z.array(z.literal(WEEKDAYS)).max(WEEKDAYS.length - 1, "branch/never-open"),
});

/**
 * Returns `{ start, end }` of the opening period that holds `date`, or else of the next one.
 * `branch.openingHours` is not null.
 */
export function findOpeningPeriod(date, { openingHours, timeZone }) {
  const { opensAt, closesAt, closedWeekdays } = openingHours;
  // The previous day's period can end after midnight.
  const day = toZonedMoment(date, timeZone).startOf("day").subtract(1, "day");
  for (; ; day.add(1, "day")) {
    const start = day.clone().add(opensAt).toDate();
    const end = day
      .clone()
      .add(closesAt)
      .add(closesAt > opensAt ? 0 : 1, "day")
      .toDate();
    if (end >= date && !closedWeekdays.includes(day.day())) return { start, end };
  }
}

/** Returns `date`, or the next opening when `branch` is closed at that time. */
export function moveIntoOpeningHours(date, branch) {
  if (!branch.openingHours) return date;
  const { start } = findOpeningPeriod(date, branch);
  return start > date ? start : date;
}
