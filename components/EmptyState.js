import { StyleSheet, View } from "react-native";
import { colors, radii, spacing, tones } from "../theme/index.js";
import Button from "./Button.js";
import Icon from "./Icon.js";
import Illustration from "./Illustration.js";
import Text from "./Text.js";

/**
 * An empty list names an `illustration`; an error or a notice names an `icon`. `action` holds Button
 * props, `{ label, icon?, onPress }`.
 */
export default function EmptyState({
  illustration,
  icon,
  tone = "primary",
  title,
  hint,
  action,
  children,
}) {
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.illustration,
          !illustration && styles.icon,
          { backgroundColor: tones[tone].tint },
        ]}
      >
        {illustration ? (
          <Illustration name={illustration} size={76} />
        ) : (
          <Icon name={icon} size={44} tone={tone} />
        )}
        <View style={[styles.bubble, styles.largeBubble]} />
        <View style={[styles.bubble, styles.smallBubble]} />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text tone="secondary" align="center">
        {hint}
      </Text>
      <View style={styles.actions}>
        {action && <Button icon="add" style={styles.action} {...action} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
  },
  illustration: {
    width: 120,
    height: 120,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
  },
  icon: { width: 96, height: 96 },
  bubble: { position: "absolute", backgroundColor: colors.accent, borderRadius: radii.pill },
  largeBubble: { top: 6, right: -4, width: 26, height: 26 },
  smallBubble: { top: -10, right: -20, width: 13, height: 13 },
  actions: { gap: spacing.sm, maxWidth: "100%", marginTop: spacing.sm },
  action: { paddingHorizontal: spacing.lg },
});
