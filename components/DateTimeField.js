import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDevice } from "../hooks/useDevice.js";
import { useFormatters } from "../hooks/useFormatters.js";
import { getServerTime } from "../utils/serverTime.js";
import PickerField from "./PickerField.js";

/** Edits the date or the time (`mode`) of the Date `value`, in `timeZone` or the active branch's. */
export default function DateTimeField({
  mode = "date",
  timeZone,
  minimumDate,
  maximumDate,
  value,
  onChange,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice();
  const formatters = useFormatters(timeZone);
  const [isOpen, setIsOpen] = useState(false);

  function confirmDate(date) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        icon={mode === "date" ? "calendar-outline" : "time-outline"}
        placeholder={t("common.select")}
        text={value ? formatters.formatDate(value, mode) : undefined}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <DateTimePicker
          title={fieldProps.label}
          mode={mode}
          value={value ?? getServerTime()}
          timeZone={formatters.timeZone}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={confirmDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
