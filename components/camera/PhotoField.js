import Field from "../Field.js";
import PhotoGrid from "./PhotoGrid.js";

/** A form input for one photo. `value` is a photo or null. */
export default function PhotoField({ label, hint, error, value, onChange }) {
  return (
    <Field label={label} hint={hint} error={error}>
      <PhotoGrid
        photos={value ? [value] : []}
        maxCount={1}
        onAdd={onChange}
        onRemove={() => onChange(null)}
      />
    </Field>
  );
}
