import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useSession } from "../../hooks/useSession.js";

const STATUS_STYLES = {
  sent: { tone: "violet", icon: "swap-horizontal-outline" },
  received: { tone: "success", icon: "checkmark-done-outline" },
  recalled: { tone: "neutral", icon: "arrow-undo-outline" },
};

/** Returns `{ tone, icon, statusText, routeText, sentText, closedText }` for `transfer`. */
export function useTransferDescription(transfer) {
  const { t } = useTranslation();
  const { getBranch } = useSession();
  const { formatDate } = useFormatters();
  const { status, sentBy, sentAt, closedBy, receivedAt, recalledAt } = transfer;

  function describeEvent(event, { staffName }, date) {
    return t(`transfers.events.${event}`, { staffName, time: formatDate(date, "dayMonthTime") });
  }

  return {
    ...STATUS_STYLES[status],
    statusText: t(`transfers.statuses.${status}`),
    routeText: `${getBranch(transfer.fromBranchId).name} → ${getBranch(transfer.toBranchId).name}`,
    sentText: describeEvent("sent", sentBy, sentAt),
    closedText: closedBy && describeEvent(status, closedBy, receivedAt ?? recalledAt),
  };
}
