import { useTranslation } from "react-i18next";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";

/** Returns `describeReminder(account)`: when the member's reminder was last opened. */
export function useReminderDescription() {
  const { t } = useTranslation();
  const { formatDate } = useCommunityFormatters();

  return ({ lastRemindedAt }) =>
    lastRemindedAt
      ? t("community.reminders.openedAt", { time: formatDate(lastRemindedAt, "dayMonthTime") })
      : t("community.reminders.never");
}
