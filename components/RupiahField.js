import { formatAmountText, toAmountText } from "../utils/formatAmountText.js";
import TextField from "./TextField.js";

/** A rupiah input of ordinary size, for a form with several amounts. See AmountInput for `value`. */
export default function RupiahField({ value, onChange, ...fieldProps }) {
  const text = toAmountText(value);

  return (
    <TextField
      prefix="Rp"
      keyboardType="number-pad"
      placeholder="0"
      selectTextOnFocus
      value={text}
      onChange={(nextText) => onChange(formatAmountText(nextText, text))}
      {...fieldProps}
    />
  );
}
