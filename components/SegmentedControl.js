import { StyleSheet, View } from "react-native";
import { colors, radii, shadows, sizes, spacing } from "../theme/index.js";
import Field from "./Field.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

const TRACK_INSET = 3;

function Segment({ option: { label, count }, isSelected, onPress }) {
  const tone = isSelected ? "primary" : "neutral";

  return (
    <Touchable
      aria-label={label}
      aria-valuetext={count?.toString()}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.segment}
    >
      <View style={[styles.content, isSelected && styles.selected]}>
        <Text variant="label" tone={tone} align="center" style={styles.label}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" tone={tone}>
            {count}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/**
 * Tabs, or an exclusive choice among two to four `options`, `{ value, label, count? }`. Segments
 * that do not fit at a large font scale wrap to a second row, so no label is truncated.
 */
export default function SegmentedControl({ options, value, onChange, label, hint, error, style }) {
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View style={styles.track}>
        {options.map((option) => (
          <Segment
            key={String(option.value)}
            option={option}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    backgroundColor: colors.track,
    borderRadius: radii.tile,
  },
  segment: { flexGrow: 1, maxWidth: "100%", minHeight: sizes.touchTarget, padding: TRACK_INSET },
  content: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.tile - TRACK_INSET,
  },
  selected: { backgroundColor: colors.card, ...shadows.segment },
  label: { flexShrink: 1 },
});
