import { DAY_MS } from "../duration.js";
import {
  IN_PROGRESS_STATUSES,
  isOrderOverdue,
  OPEN_STATUSES,
  ORDER_STATUSES,
} from "./orderStatus.js";

export const UNCOLLECTED_DAY_COUNTS = [3, 7, 30];

/** The statuses that each filter lists. "all", "overdue", "uncollected" and "refundDue" are filters too. */
export const FILTER_STATUSES = {
  active: OPEN_STATUSES,
  inProgress: IN_PROGRESS_STATUSES,
  ...Object.fromEntries(ORDER_STATUSES.map((status) => [status, [status]])),
};

/** The other filters sort by a field of their own, which excludes a range on `createdAt`. */
export function canFilterByDate(filter) {
  return filter === "all" || filter in FILTER_STATUSES;
}

/** Returns the whole days since `order` became ready, or 0 for any other status. */
export function countUncollectedDays(order, now) {
  return order.status === "ready" ? Math.floor((now - order.timeline.ready.at) / DAY_MS) : 0;
}

/** Returns whether `order` is old enough for a filter that depends on the time `now`. */
export function meetsAgeThreshold(order, { filter, uncollectedDayCount }, now) {
  if (filter === "overdue") return isOrderOverdue(order, now);
  if (filter === "uncollected") return countUncollectedDays(order, now) >= uncollectedDayCount;
  return true;
}
