import { getBusinessDate } from "../businessDate.js";
import { sumBy } from "../collections.js";
import { DAY_MS } from "../duration.js";
import {
  IN_PROGRESS_STATUSES,
  IRONING_STATUSES,
  isOrderOverdue,
  OPEN_STATUSES,
  ORDER_STATUSES,
  WASHING_STATUSES,
} from "./orderStatus.js";

export const TAB_FILTERS = ["received", "processing", "ready", "all"];
export const UNCOLLECTED_DAY_COUNTS = [3, 7, 30];

/** The statuses that each filter lists. "all" and "refundDue" are filters of any status. */
export const FILTER_STATUSES = {
  active: OPEN_STATUSES,
  inProgress: IN_PROGRESS_STATUSES,
  processing: [...WASHING_STATUSES, ...IRONING_STATUSES],
  washingStage: WASHING_STATUSES,
  ironingStage: IRONING_STATUSES,
  overdue: IN_PROGRESS_STATUSES,
  dueToday: IN_PROGRESS_STATUSES,
  uncollected: ["ready"],
  ...Object.fromEntries(ORDER_STATUSES.map((status) => [status, [status]])),
};

/** The filters that have a condition besides the status. */
export const ATTENTION_FILTERS = ["overdue", "dueToday", "uncollected", "refundDue"];

/** An attention filter sorts by a field of its own, which excludes a range on `createdAt`. */
export function canFilterByDate(filter) {
  return !ATTENTION_FILTERS.includes(filter);
}

/** Returns `[field, direction]`. Work in progress lists the most urgent order first. */
export function getOrderSort({ filter, date }) {
  if (date) return ["createdAt", "desc"];
  if (filter === "refundDue") return ["refundDueIdr", "desc"];
  if (filter === "uncollected") return ["timeline.ready.at", "asc"];
  if (filter === "ready") return ["timeline.ready.at", "desc"];
  const isInProgress = FILTER_STATUSES[filter]?.every((status) =>
    IN_PROGRESS_STATUSES.includes(status),
  );
  return isInProgress ? ["dueAt", "asc"] : ["createdAt", "desc"];
}

/** `statusCounts` covers OPEN_STATUSES. Returns null for a filter whose count it does not give. */
export function countFilteredOrders(filter, statusCounts) {
  const statuses = FILTER_STATUSES[filter];
  const isCounted =
    !ATTENTION_FILTERS.includes(filter) &&
    statuses?.every((status) => OPEN_STATUSES.includes(status));
  return isCounted ? sumBy(statuses, (status) => statusCounts[status]) : null;
}

/** Returns the whole days since `order` became ready, or 0 for any other status. */
export function countUncollectedDays(order, now) {
  return order.status === "ready" ? Math.floor((now - order.timeline.ready.at) / DAY_MS) : 0;
}

/** Returns whether `order` is old enough for a filter that depends on the time `now`. */
export function meetsAgeThreshold(order, { filter, uncollectedDayCount, timeZone }, now) {
  if (filter === "overdue") return isOrderOverdue(order, now);
  if (filter === "dueToday") {
    return getBusinessDate(order.dueAt, timeZone) <= getBusinessDate(now, timeZone);
  }
  if (filter === "uncollected") return countUncollectedDays(order, now) >= uncollectedDayCount;
  return true;
}

/** Lists the open orders newest first, so that an advance moves no row, and then the closed ones. */
export function sortOpenOrdersFirst(orders) {
  const isOpen = ({ status }) => OPEN_STATUSES.includes(status);
  const openOrders = orders
    .filter(isOpen)
    .sort((first, second) => second.createdAt - first.createdAt);
  return [...openOrders, ...orders.filter((order) => !isOpen(order))];
}
