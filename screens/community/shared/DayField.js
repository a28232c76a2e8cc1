import DateTimeField from "../../../components/DateTimeField.js";
import { getBusinessDate, getPeriodRange } from "../../../domain/businessDate.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";

/** A form input for a `YYYY-MM-DD` date in the community's time zone. */
export default function DayField({ value, onChange, ...fieldProps }) {
  const { timeZone } = useCommunity().community;

  return (
    <DateTimeField
      timeZone={timeZone}
      value={getPeriodRange(value, timeZone).start}
      onChange={(date) => onChange(getBusinessDate(date, timeZone))}
      {...fieldProps}
    />
  );
}
