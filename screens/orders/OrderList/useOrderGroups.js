import { useTranslation } from "react-i18next";
import { getBusinessDate, shiftPeriod } from "../../../domain/businessDate.js";
import {
  countUncollectedDays,
  getOrderSort,
  UNCOLLECTED_DAY_COUNTS,
} from "../../../domain/orders/orderFilter.js";
import { isOrderOverdue, OPEN_STATUSES } from "../../../domain/orders/orderStatus.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useNow } from "../../../hooks/useNow.js";
import { useSession } from "../../../hooks/useSession.js";

/**
 * Groups the list by the field that sorts it. Returns GroupedList's `getGroupTitle` and
 * `getGroupTone`, and the `dueStyle` of a row, which omits the day that its group names.
 */
export function useOrderGroups(filters, isSearching) {
  const { t } = useTranslation();
  const { getBranch } = useSession();
  const { formatPeriod, formatRelativeDay } = useFormatters();
  const now = useNow();

  function getDueTitle(order) {
    if (isOrderOverdue(order, now)) return t("orderList.filters.overdue");
    const { timeZone } = getBranch(order.branchId);
    const today = getBusinessDate(now, timeZone);
    const dueDate = getBusinessDate(order.dueAt, timeZone);
    if (dueDate === today) return t("common.today");
    if (dueDate === shiftPeriod(today, 1)) return t("orderList.groups.tomorrow");
    return formatPeriod(dueDate, "weekdayDate");
  }

  function getWaitTitle(order) {
    const dayCount = countUncollectedDays(order, now);
    const count = UNCOLLECTED_DAY_COUNTS.findLast((threshold) => dayCount >= threshold);
    return count ? t("orderList.groups.uncollected", { count }) : t("orders.awaitingCollection");
  }

  function getSearchTitle({ status }) {
    return OPEN_STATUSES.includes(status)
      ? t("orderList.groups.open")
      : t("orderList.groups.closed");
  }

  const titleGetters = {
    dueAt: getDueTitle,
    "timeline.ready.at": getWaitTitle,
    refundDueIdr: () => t("orders.bill.refundDue"),
    createdAt: (order) => formatRelativeDay(order.createdAt),
  };
  const [sortField] = getOrderSort(filters);
  const isGroupedByDueDate = !isSearching && sortField === "dueAt";

  return {
    getGroupTitle: isSearching ? getSearchTitle : titleGetters[sortField],
    getGroupTone: ([order]) =>
      isGroupedByDueDate && isOrderOverdue(order, now) ? "danger" : "secondary",
    dueStyle: isGroupedByDueDate ? "time" : "dayMonth",
  };
}
