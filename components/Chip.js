import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, tones } from "../theme/index.js";
import Icon from "./Icon.js";
import Text, { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from "./Text.js";
import Touchable from "./Touchable.js";

export default function Chip({ label, icon, count, isSelected = false, fill = false, onPress }) {
  const tone = isSelected ? "primary" : "default";

  return (
    <Touchable
      aria-label={label}
      aria-valuetext={count?.toString()}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, fill && styles.fill]}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text
        variant="label"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={fill ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {count !== undefined && (
        <View style={[styles.count, isSelected && styles.selectedCount]}>
          <Text variant="captionStrong" tone="primary">
            {count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    maxWidth: "100%",
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  selected: { backgroundColor: tones.primary.tint, borderColor: colors.primary },
  fill: { flexGrow: 1, paddingHorizontal: 6 },
  label: { flexShrink: 1 },
  count: {
    paddingHorizontal: 7,
    paddingVertical: 1,
    backgroundColor: tones.primary.tint,
    borderRadius: radii.pill,
  },
  selectedCount: { backgroundColor: colors.card },
});
