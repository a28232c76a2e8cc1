import moment from "moment";
import { useTranslation } from "react-i18next";
import { countUncollectedDays, UNCOLLECTED_DAY_COUNTS } from "../../domain/orders/orderFilter.js";
import { IN_PROGRESS_STATUSES, isOrderOverdue } from "../../domain/orders/orderStatus.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useNow } from "../../hooks/useNow.js";
import { useSession } from "../../hooks/useSession.js";

function describeOverdueOrder(t, order, now) {
  const unit = ["days", "hours"].find((name) => moment(now).diff(order.dueAt, name)) ?? "minutes";
  const count = Math.max(moment(now).diff(order.dueAt, unit), 1);
  const text = t(`orders.overdue.${unit}`, { count });
  return { tone: "danger", text, shortText: text.toLowerCase() };
}

function describeReadyOrder(t, order, now) {
  const { rackCode } = order;
  const count = countUncollectedDays(order, now);
  const rackText = rackCode && t("orders.rack.named", { rackCode });
  const isUncollected = count >= UNCOLLECTED_DAY_COUNTS[0];
  const waitText = t(isUncollected ? "orders.uncollectedDays" : "orders.awaitingCollection", {
    count,
  });
  return {
    tone: isUncollected ? "warning" : "success",
    text: [rackText, waitText].filter(Boolean).join(" · "),
    shortText: rackText,
  };
}

/**
 * Returns `{ tone, text, shortText }` for the due time in `dueStyle`, the delay, the rack or the
 * closing date, whichever applies to `order`'s status.
 */
export function useOrderTiming(order, dueStyle) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters(useSession().getBranch(order.branchId).timeZone);
  const now = useNow();
  const { status, dueAt, timeline } = order;

  if (isOrderOverdue(order, now)) return describeOverdueOrder(t, order, now);
  if (status === "ready") return describeReadyOrder(t, order, now);
  if (IN_PROGRESS_STATUSES.includes(status)) {
    if (order.isUnweighed && !order.hasManualDueAt) {
      return { tone: "secondary", text: t("weighing.dueLater"), shortText: "" };
    }
    const time = formatDate(dueAt, dueStyle);
    return { tone: "secondary", text: t("orders.due.summary", { time }), shortText: time };
  }
  return {
    tone: status === "cancelled" ? "danger" : "secondary",
    text: `${t(`orderStatuses.${status}`)} ${formatDate(timeline[status].at, "date")}`,
    shortText: formatDate(timeline[status].at, "dayMonth"),
  };
}
