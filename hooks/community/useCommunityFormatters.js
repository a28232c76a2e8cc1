import { useTranslation } from "react-i18next";
import { useFormatters } from "../useFormatters.js";
import { useCommunity } from "./useCommunity.js";

/** Returns `formatBillTitle(bill)` for the UI language. It also names a billing run. */
export function useBillTitleFormatter() {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  return ({ title, period }) =>
    title ?? t("community.bills.duesTitle", { month: formatPeriod(period, "monthYear") });
}

/** Like useFormatters, in the selected community's time zone. */
export function useCommunityFormatters() {
  const { community, today } = useCommunity();
  const formatters = useFormatters(community.timeZone);

  /** Omits the year only when it is the current one. */
  function formatDueDate(dueDate) {
    const isThisYear = dueDate.startsWith(today.slice(0, "YYYY".length));
    return formatters.formatPeriod(dueDate, isThisYear ? "dayMonth" : "date");
  }

  return { ...formatters, formatDueDate, formatBillTitle: useBillTitleFormatter() };
}
