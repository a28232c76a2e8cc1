import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing, tones } from "../theme/index.js";
import Touchable from "./Touchable.js";

/** A bordered choice that shares the width of its Row. */
export default function SelectableTile({ label, isSelected, style, ...props }) {
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={[styles.tile, isSelected && styles.selected, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    justifyContent: "center",
    minHeight: sizes.button,
    padding: spacing.sm,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  selected: { backgroundColor: tones.primary.tint, borderColor: colors.primary },
});
