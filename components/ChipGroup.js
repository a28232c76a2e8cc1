import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "../theme/index.js";
import Chip from "./Chip.js";
import Field from "./Field.js";
import Row from "./Row.js";

/**
 * A single choice among `options`, `{ value, label, icon?, count? }`. `layout` is "wrap", "fill"
 * (segments) or "scroll" (a filter bar that extends to the screen's edges).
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
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.scroll}
          contentContainerStyle={styles.scrollContent}
        >
          {chips}
        </ScrollView>
      ) : (
        <Row wrap>{chips}</Row>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
