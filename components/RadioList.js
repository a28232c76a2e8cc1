import Field from "./Field.js";
import Icon from "./Icon.js";
import IconTile from "./IconTile.js";
import ListCard from "./ListCard.js";
import ListRow from "./ListRow.js";

/** An inline single choice among `options`, `{ value, label, description?, icon, tone? }`. */
export default function RadioList({ label, hint, error, options, value, onChange }) {
  return (
    <Field label={label} hint={hint} error={error}>
      <ListCard>
        {options.map(({ value: optionValue, label: optionLabel, description, icon, tone }) => {
          const isSelected = optionValue === value;
          return (
            <ListRow
              key={optionValue}
              role="radio"
              aria-label={optionLabel}
              aria-checked={isSelected}
              leading={<IconTile icon={icon} tone={tone} />}
              title={optionLabel}
              subtitle={description}
              trailing={
                <Icon
                  name={isSelected ? "checkmark-circle" : "ellipse-outline"}
                  tone={isSelected ? "primary" : "secondary"}
                  size={24}
                />
              }
              onPress={() => onChange(optionValue)}
            />
          );
        })}
      </ListCard>
    </Field>
  );
}
