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
  const formatters = useFormatters(useCommunity().community.timeZone);
  return { ...formatters, formatBillTitle: useBillTitleFormatter() };
}
