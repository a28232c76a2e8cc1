import Column from "./Column.js";
import Icon from "./Icon.js";
import IconTile from "./IconTile.js";
import ListRow from "./ListRow.js";
import Sheet from "./Sheet.js";

/** A single choice among `options`, `{ value, label, description?, icon? }`. Closes on selection. */
export default function OptionSheet({ title, options, value, onChange, onClose }) {
  function selectOption(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Column>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            leading={option.icon && <IconTile icon={option.icon} />}
            title={option.label}
            subtitle={option.description}
            trailing={
              option.value === value ? (
                <Icon name="checkmark-circle" size={24} tone="primary" />
              ) : (
                <Icon name="ellipse-outline" size={24} tone="secondary" />
              )
            }
            onPress={() => selectOption(option)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
