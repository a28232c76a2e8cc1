import { useTranslation } from "react-i18next";
import Column from "../../../components/Column.js";
import { getNextStatus } from "../../../domain/orders/orderStatus.js";
import { listOrderEvents } from "../../../domain/orders/orderTimeline.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useSession } from "../../../hooks/useSession.js";
import { STATUS_STYLES } from "../../../utils/orderDisplay.js";
import { describeCorrection } from "../../corrections/describeCorrection.js";
import TimelineRow from "./TimelineRow.js";

function describeStatusEvent(t, status, isCurrent) {
  return {
    title: t(`orderStatuses.${status}`),
    icon: isCurrent ? STATUS_STYLES[status].icon : "checkmark",
    tone: status === "cancelled" ? "danger" : "primary",
    isCurrent,
  };
}

function describeEvent(t, order, event) {
  const { id, kind } = event;
  return kind === "status"
    ? describeStatusEvent(t, id, id === order.status)
    : describeCorrection(t, event);
}

export default function Timeline({ order, payments }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters(useSession().getBranch(order.branchId).timeZone);
  const events = listOrderEvents(order, payments);
  const nextStatus = getNextStatus(order);

  return (
    <Column>
      {events.map((event) => (
        <TimelineRow
          key={event.id}
          {...describeEvent(t, order, event)}
          reason={event.reason}
          caption={`${event.staffName} · ${formatDate(event.at, "dayMonthTime")}`}
          isLast={!nextStatus && event === events.at(-1)}
        />
      ))}
      {nextStatus && (
        <TimelineRow
          isLast
          icon={STATUS_STYLES[nextStatus].icon}
          tone="neutral"
          title={t(`orderStatuses.${nextStatus}`)}
          caption={t("common.next")}
        />
      )}
    </Column>
  );
}
