import { StyleSheet, View } from "react-native";
import { colors, radii, spacing, typography } from "../theme/index.js";

/** The placeholder for a HeroCard's figure while it loads. */
export default function HeroSkeleton() {
  return <View style={styles.bar} />;
}

const styles = StyleSheet.create({
  bar: {
    width: 168,
    height: typography.display.lineHeight - 2 * spacing.sm,
    marginVertical: spacing.sm,
    backgroundColor: colors.onPrimaryOverlay,
    borderRadius: radii.pill,
  },
});
