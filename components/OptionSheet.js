import Column from "./Column.js";
import RadioRow from "./RadioRow.js";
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
          <RadioRow
            key={String(option.value)}
            option={option}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
