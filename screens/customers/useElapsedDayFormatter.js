import { useTranslation } from "react-i18next";
import { countElapsedDays } from "../../domain/businessDate.js";
import { useSession } from "../../hooks/useSession.js";
import { getServerTime } from "../../utils/serverTime.js";

/** Returns `formatElapsedDays(date)`: "Today", "Yesterday" or "3 days ago". */
export function useElapsedDayFormatter() {
  const { t } = useTranslation();
  const { timeZone } = useSession().activeBranch;

  return (date) => {
    const count = countElapsedDays(date, getServerTime(), timeZone);
    if (count === 0) return t("common.today");
    return count === 1 ? t("common.yesterday") : t("customers.daysAgo", { dayCount: count });
  };
}
