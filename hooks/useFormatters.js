import { useTranslation } from "react-i18next";
import { getBusinessDate, shiftPeriod } from "../domain/businessDate.js";
import { formatDate, formatPeriod, includesTime } from "../domain/dateFormat.js";
import { formatCompactRupiah } from "../utils/formatCompactRupiah.js";
import { getServerTime } from "../utils/serverTime.js";
import { useSession } from "./useSession.js";

/** Returns formatters for the UI language, in `timeZoneOverride` or the active branch's zone. */
export function useFormatters(timeZoneOverride) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const session = useSession();
  const timeZone = timeZoneOverride ?? session?.activeBranch.timeZone ?? "WIB";
  const hasOtherZone = session?.branches.some((branch) => branch.timeZone !== timeZone);

  /** A time names its zone whenever a branch is in another one. */
  function formatZonedDate(date, style) {
    const text = formatDate(date, style, { timeZone, language });
    return hasOtherZone && includesTime(style) ? `${text}\u00a0${timeZone}` : text;
  }

  /** Returns "Today", "Yesterday" or the date. */
  function formatRelativeDay(date) {
    const today = getBusinessDate(getServerTime(), timeZone);
    const businessDate = getBusinessDate(date, timeZone);
    if (businessDate === today) return t("common.today");
    if (businessDate === shiftPeriod(today, -1)) return t("common.yesterday");
    return formatPeriod(businessDate, "date", language);
  }

  return {
    timeZone,
    formatRelativeDay,
    formatDate: formatZonedDate,
    formatPeriod: (period, style) => formatPeriod(period, style, language),
    formatCompactRupiah: (amountIdr) => formatCompactRupiah(amountIdr, language),
  };
}
