import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing, tones } from "../theme/index.js";

export default function InputFrame({ isFocused, hasError, style, children }) {
  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: 14,
    backgroundColor: colors.card,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: tones.danger.foreground },
});
