import { useTranslation } from "react-i18next";
import ListRow from "../../../components/ListRow.js";
import { formatPhoneNumber } from "../../../domain/phoneNumber.js";
import { formatTurnaround, formatUnitPrice } from "../../services/serviceDisplay.js";
import { formatTotals } from "../importDisplay.js";
import RowNumber from "../RowNumber.js";

export default function SampleRow({ row: { rowNumber, profile, totals } }) {
  const { t } = useTranslation();
  const { name, phone, unit, priceIdr, turnaroundHours } = profile;
  const details = unit
    ? [formatUnitPrice(priceIdr, unit), formatTurnaround(t, turnaroundHours)]
    : [phone && formatPhoneNumber(phone), formatTotals(t, totals)];

  return (
    <ListRow
      leading={<RowNumber rowNumber={rowNumber} tone="success" />}
      title={name}
      subtitle={details.filter(Boolean).join(" · ") || undefined}
    />
  );
}
