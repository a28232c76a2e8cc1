import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../theme/index.js";

/** The gradient card for a screen's main figure. Its text uses the "inverse" tone. */
export default function HeroCard({ style, children }) {
  return (
    <LinearGradient
      colors={[colors.primaryDark, colors.primary]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
    >
      <View style={styles.circle} />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.gutter, overflow: "hidden", borderRadius: radii.card },
  circle: {
    position: "absolute",
    top: -100,
    right: -80,
    width: 240,
    height: 240,
    backgroundColor: colors.onPrimaryCircle,
    borderRadius: radii.pill,
  },
});
