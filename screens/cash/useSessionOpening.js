import { useTranslation } from "react-i18next";
import { getBusinessDate } from "../../domain/businessDate.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useNow } from "../../hooks/useNow.js";
import { useSession } from "../../hooks/useSession.js";

/** Returns `{ branch, openedText, isLeftOpen }`. A session is left open after its business date. */
export function useSessionOpening({ branchId, status, openedAt }) {
  const { t } = useTranslation();
  const branch = useSession().getBranch(branchId);
  const { formatDate, timeZone } = useFormatters(branch.timeZone);
  const isFromEarlierDay =
    getBusinessDate(openedAt, timeZone) < getBusinessDate(useNow(), timeZone);

  return {
    branch,
    openedText: isFromEarlierDay
      ? t("cashSession.openedAt", { time: formatDate(openedAt, "dayMonthTime") })
      : t("cashSession.openedToday", { time: formatDate(openedAt, "time") }),
    isLeftOpen: status === "open" && isFromEarlierDay,
  };
}
