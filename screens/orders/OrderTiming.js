import moment from "moment";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Icon from "../../components/Icon.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import { countUncollectedDays, UNCOLLECTED_DAY_COUNTS } from "../../domain/orders/orderFilter.js";
import { IN_PROGRESS_STATUSES, isOrderOverdue } from "../../domain/orders/orderStatus.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useNow } from "../../hooks/useNow.js";
import { useSession } from "../../hooks/useSession.js";

function describeOverdueOrder(t, order, now) {
  const unit = ["days", "hours"].find((name) => moment(now).diff(order.dueAt, name)) ?? "minutes";
  const count = Math.max(moment(now).diff(order.dueAt, unit), 1);
  const text = t(`orders.overdue.${unit}`, { count });
  return { icon: "alert-circle-outline", tone: "danger", text };
}

function describeReadyOrder(t, order, now) {
  const { rackCode } = order;
  const count = countUncollectedDays(order, now);
  const rackText = rackCode && t("orders.rack.named", { rackCode });
  if (count < UNCOLLECTED_DAY_COUNTS[0]) {
    return { icon: "file-tray-stacked-outline", text: rackText || t("orders.awaitingCollection") };
  }
  const text = [t("orders.uncollectedDays", { count }), rackText].filter(Boolean).join(" · ");
  return { icon: "hourglass-outline", tone: "warning", text };
}

/** The due date, the delay, the rack or the closing time, whichever applies to `order`'s status. */
export default function OrderTiming({ order }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters(useSession().getBranch(order.branchId).timeZone);
  const now = useNow();

  function describeOrder() {
    if (isOrderOverdue(order, now)) return describeOverdueOrder(t, order, now);
    if (order.status === "ready") return describeReadyOrder(t, order, now);
    return IN_PROGRESS_STATUSES.includes(order.status)
      ? { icon: "time-outline", text: formatDate(order.dueAt, "weekdayDateTime") }
      : { icon: "calendar-outline", text: formatDate(order.timeline[order.status].at, "dateTime") };
  }

  const { icon, tone = "secondary", text } = describeOrder();

  return (
    <Row gap={5}>
      <Icon name={icon} size={15} tone={tone} />
      <Text variant="captionStrong" tone={tone} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
