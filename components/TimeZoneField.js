import { TIME_ZONES } from "../domain/businessDate.js";
import SegmentedControl from "./SegmentedControl.js";

const OPTIONS = TIME_ZONES.map((timeZone) => ({ value: timeZone, label: timeZone }));

export default function TimeZoneField(fieldProps) {
  return <SegmentedControl options={OPTIONS} {...fieldProps} />;
}
