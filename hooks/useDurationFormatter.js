import { useTranslation } from "react-i18next";

/** Returns `formatDuration(durationMs)`, which gives whole hours and minutes. */
export function useDurationFormatter() {
  const { t } = useTranslation();

  return (durationMs) => {
    const totalMinutes = Math.max(Math.floor(durationMs / 60_000), 0);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return t("durations.minutes", { minutes });
    if (minutes === 0) return t("durations.hours", { hours });
    return t("durations.hoursAndMinutes", { hours, minutes });
  };
}
