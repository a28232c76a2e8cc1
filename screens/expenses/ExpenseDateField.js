import { useTranslation } from "react-i18next";
import DateTimeField from "../../components/DateTimeField.js";
import { getBusinessDate, getPeriodRange } from "../../domain/businessDate.js";
import { useNow } from "../../hooks/useNow.js";

/** `value` is a business date before today in `timeZone`, or null for today. */
export default function ExpenseDateField({ timeZone, value, onChange }) {
  const { t } = useTranslation();
  const now = useNow();

  function selectDate(date) {
    const businessDate = getBusinessDate(date, timeZone);
    onChange(businessDate < getBusinessDate(now, timeZone) ? businessDate : null);
  }

  return (
    <DateTimeField
      label={t("expenses.paidOn")}
      timeZone={timeZone}
      maximumDate={now}
      value={value ? getPeriodRange(value, timeZone).start : now}
      onChange={selectDate}
    />
  );
}
