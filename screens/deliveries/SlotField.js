import { useTranslation } from "react-i18next";
import ChipGroup from "../../components/ChipGroup.js";
import Column from "../../components/Column.js";
import { formatSlotHours, listUpcomingSlots } from "../../domain/deliveries/timeSlot.js";
import { useNow } from "../../hooks/useNow.js";
import { spacing } from "../../theme/index.js";
import { useSlotFormatters } from "./useSlotFormatters.js";

/** A form input for an optional time slot in `timeZone`: first the date, then the hours. */
export default function SlotField({ label, timeZone, value, onChange }) {
  const { t } = useTranslation();
  const now = useNow();
  const { formatSlotDate } = useSlotFormatters(now, timeZone);
  const upcomingSlots = listUpcomingSlots(now, timeZone);
  const isValue = ({ date, startHour }) => date === value.date && startHour === value.startHour;
  const slots = value && !upcomingSlots.some(isValue) ? [value, ...upcomingSlots] : upcomingSlots;
  const listDateSlots = (date) => slots.filter((slot) => slot.date === date);
  const dates = [...new Set(slots.map(({ date }) => date))];

  function selectSlot(date, startHour) {
    const dateSlots = listDateSlots(date);
    onChange(dateSlots.find((slot) => slot.startHour === startHour) ?? dateSlots[0] ?? null);
  }

  return (
    <Column gap={spacing.sm}>
      <ChipGroup
        label={label}
        layout="scroll"
        options={[
          { value: null, label: t("deliveries.anyTime") },
          ...dates.map((date) => ({ value: date, label: formatSlotDate(date) })),
        ]}
        value={value?.date ?? null}
        onChange={(date) => selectSlot(date, value?.startHour)}
      />
      {value && (
        <ChipGroup
          layout="scroll"
          options={listDateSlots(value.date).map((slot) => ({
            value: slot.startHour,
            label: formatSlotHours(slot),
          }))}
          value={value.startHour}
          onChange={(startHour) => selectSlot(value.date, startHour)}
        />
      )}
    </Column>
  );
}
