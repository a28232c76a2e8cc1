import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../theme/index.js";
import Touchable from "./Touchable.js";

export default function Card({ onPress, style, ...props }) {
  if (onPress)
    return <Touchable onPress={() => onPress()} style={[styles.card, style]} {...props} />;
  return <View style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: 14,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
  },
});
