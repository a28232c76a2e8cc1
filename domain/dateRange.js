// A range is `{ firstDate, lastDate }`: two business dates, both inclusive.
import { getEnclosingPeriod, shiftPeriod } from "./businessDate.js";

export function includesDate({ firstDate, lastDate }, date) {
  return firstDate <= date && date <= lastDate;
}

export function hasOverlap(first, second) {
  return first.firstDate <= second.lastDate && second.firstDate <= first.lastDate;
}

export function getMonthRange(month) {
  const nextFirstDate = getEnclosingPeriod(shiftPeriod(month, 1), "day");
  return { firstDate: getEnclosingPeriod(month, "day"), lastDate: shiftPeriod(nextFirstDate, -1) };
}

/** Returns each day, month or year (`unit`) that overlaps the range. */
export function listPeriods({ firstDate, lastDate }, unit) {
  const periods = [];
  const lastPeriod = getEnclosingPeriod(lastDate, unit);
  let period = getEnclosingPeriod(firstDate, unit);
  while (period <= lastPeriod) {
    periods.push(period);
    period = shiftPeriod(period, 1);
  }
  return periods;
}

/** Returns the first run of dates in `range` that none of `coveredRanges` includes, or null. */
export function findUncoveredRange(range, coveredRanges) {
  let { firstDate, lastDate } = range;
  const sortedRanges = [...coveredRanges].sort((first, second) =>
    first.firstDate.localeCompare(second.firstDate),
  );
  for (const covered of sortedRanges) {
    if (includesDate(covered, firstDate)) {
      firstDate = shiftPeriod(covered.lastDate, 1);
    } else if (includesDate({ firstDate, lastDate }, covered.firstDate)) {
      lastDate = shiftPeriod(covered.firstDate, -1);
    }
  }
  return firstDate <= lastDate ? { firstDate, lastDate } : null;
}
