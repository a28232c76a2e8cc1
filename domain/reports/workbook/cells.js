// A cell is null, a string, a number, or `{ style, value }`. A spreadsheet's dates have no time
// zone, so the value of a date cell is a Date whose UTC fields are the branch's local time.
import { toZonedMoment } from "../../businessDate.js";

export function createHeadingCell(value) {
  return { style: "heading", value };
}

export function createTotalCell(value) {
  return { style: "total", value };
}

export function createBusinessDateCell(businessDate) {
  return businessDate && { style: "date", value: new Date(`${businessDate}T00:00Z`) };
}

/** `style` is "date", "time" or "dateTime". */
export function createTimeCell(at, timeZone, style) {
  const time = toZonedMoment(at, timeZone).startOf(style === "date" ? "day" : "minute");
  return { style, value: time.utc(true).toDate() };
}
