import Chip from "./Chip.js";
import ChipScroller from "./ChipScroller.js";
import Field from "./Field.js";
import Row from "./Row.js";

/**
 * A single choice among `options`, `{ value, label, icon?, count? }`. `layout` is "wrap", "fill"
 * (presets that share a row) or "scroll" (a filter bar that extends to the screen's edges).
 */
export default function ChipGroup({
  options,
  value,
  onChange,
  layout = "wrap",
  label,
  hint,
  error,
}) {
  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      label={option.label}
      icon={option.icon}
      count={option.count}
      fill={layout === "fill"}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));

  return (
    <Field label={label} hint={hint} error={error}>
      {layout === "scroll" ? (
        <ChipScroller chips={chips} selectedKey={String(value)} />
      ) : (
        <Row wrap>{chips}</Row>
      )}
    </Field>
  );
}
