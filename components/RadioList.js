import Field from "./Field.js";
import ListCard from "./ListCard.js";
import RadioRow from "./RadioRow.js";

/** An inline single choice among `options`, `{ value, label, description?, icon?, tone? }`. */
export default function RadioList({ label, hint, error, options, value, onChange }) {
  return (
    <Field label={label} hint={hint} error={error}>
      <ListCard>
        {options.map((option) => (
          <RadioRow
            key={String(option.value)}
            option={option}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ListCard>
    </Field>
  );
}
