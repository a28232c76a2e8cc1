import PasswordField from "../../components/PasswordField.js";
import TextField from "../../components/TextField.js";
import { PIN_LENGTH } from "../../domain/staff/pin.js";

/** An owner sees the PIN that they hand out. With `isSecret`, the digits are hidden. */
export default function PinField({ isSecret = false, ...fieldProps }) {
  const Input = isSecret ? PasswordField : TextField;
  return (
    <Input
      icon="keypad-outline"
      inputMode="numeric"
      autoComplete="off"
      maxLength={PIN_LENGTH}
      {...fieldProps}
    />
  );
}
