import { useController } from "react-hook-form";
import TextField from "./TextField.js";

/** Binds the input `as` (TextField by default) to the field `name` of `form`. */
export default function FormField({ form, name, as: Input = TextField, ...inputProps }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  const error = fieldState.error && { code: fieldState.error.message };

  return (
    <Input
      ref={ref}
      value={value}
      onChange={onChange}
      onBlur={onBlur}
      error={error}
      {...inputProps}
    />
  );
}
