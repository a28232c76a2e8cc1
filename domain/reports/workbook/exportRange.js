import { getEnclosingPeriod, shiftPeriod } from "../../businessDate.js";

/** Returns the dates of `period` up to `today`. */
export function getElapsedRange(period, today) {
  const lastDate = shiftPeriod(getEnclosingPeriod(shiftPeriod(period, 1), "day"), -1);
  const range = { firstDate: getEnclosingPeriod(period, "day"), lastDate };
  return lastDate > today ? moveRangeBound(range, "lastDate", today) : range;
}

/** Sets `bound`, "firstDate" or "lastDate". The other bound follows when `date` passes it. */
export function moveRangeBound(range, bound, date) {
  const { firstDate, lastDate } = { ...range, [bound]: date };
  return firstDate <= lastDate ? { firstDate, lastDate } : { firstDate: date, lastDate: date };
}
