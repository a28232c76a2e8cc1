import { useTranslation } from "react-i18next";
import { getBusinessDate, shiftPeriod } from "../../domain/businessDate.js";
import { formatSlotHours } from "../../domain/deliveries/timeSlot.js";
import { useFormatters } from "../../hooks/useFormatters.js";

/** Returns `{ formatSlotDate(date), formatSlot(slot) }`, relative to `now` in `timeZone`. */
export function useSlotFormatters(now, timeZone) {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters(timeZone);
  const today = getBusinessDate(now, timeZone);

  function formatSlotDate(date) {
    if (date === today) return t("common.today");
    if (date === shiftPeriod(today, 1)) return t("deliveries.tomorrow");
    return formatPeriod(date, "weekdayDayMonth");
  }

  return {
    formatSlotDate,
    formatSlot: (slot) => `${formatSlotDate(slot.date)} · ${formatSlotHours(slot)}`,
  };
}
