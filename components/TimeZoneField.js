import { TIME_ZONES } from "../domain/businessDate.js";
import ChipGroup from "./ChipGroup.js";

const OPTIONS = TIME_ZONES.map((timeZone) => ({ value: timeZone, label: timeZone }));

export default function TimeZoneField(fieldProps) {
  return <ChipGroup layout="fill" options={OPTIONS} {...fieldProps} />;
}
