import { useState } from "react";
import { useTranslation } from "react-i18next";
import ChipGroup from "../../../components/ChipGroup.js";
import DateTimeField from "../../../components/DateTimeField.js";
import IconButton from "../../../components/IconButton.js";
import Sheet from "../../../components/Sheet.js";
import { getBusinessDate, getPeriodRange, shiftPeriod } from "../../../domain/businessDate.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useNow } from "../../../hooks/useNow.js";

/** Chooses the business date `value`, or null for all dates. */
export default function DateFilterButton({ value, onChange }) {
  const { t } = useTranslation();
  const { timeZone } = useFormatters();
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const today = getBusinessDate(now, timeZone);
  const options = [
    { value: null, label: t("orders.list.allDates") },
    { value: today, label: t("common.today") },
    { value: shiftPeriod(today, -1), label: t("common.yesterday") },
  ];

  function selectDate(date) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <IconButton
        icon="calendar-outline"
        label={t("orders.list.date")}
        variant={value ? "selected" : "default"}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t("orders.list.date")} onClose={() => setIsOpen(false)}>
          <ChipGroup layout="fill" options={options} value={value} onChange={selectDate} />
          <DateTimeField
            label={t("orders.list.otherDate")}
            maximumDate={now}
            value={value && getPeriodRange(value, timeZone).start}
            onChange={(date) => selectDate(getBusinessDate(date, timeZone))}
          />
        </Sheet>
      )}
    </>
  );
}
