import { ActivityIndicator, StyleSheet } from "react-native";
import { useHasJustChanged } from "../hooks/useDoubleTapGuard.js";
import { colors, getForegroundColor, radii, sizes, spacing, tones } from "../theme/index.js";
import Icon from "./Icon.js";
import Text, { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from "./Text.js";
import Touchable from "./Touchable.js";

const VARIANTS = {
  primary: { tone: "inverse", backgroundColor: colors.primary },
  outline: { tone: "primary", backgroundColor: colors.card, borderColor: colors.primary },
  tonal: { tone: "primary", backgroundColor: tones.primary.tint },
  inverse: { tone: "primary", backgroundColor: colors.card },
  danger: { tone: "inverse", backgroundColor: tones.danger.foreground },
  dangerTonal: { tone: "danger", backgroundColor: tones.danger.tint },
  disabled: { tone: "secondary", backgroundColor: colors.disabled },
};

/** `size` is "large" or "small". With `fill`, shares the width of its Row. */
export default function Button({
  label,
  icon,
  variant = "primary",
  size = "large",
  fill = false,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  onPress,
  style,
}) {
  const hasNewLabel = useHasJustChanged(label);
  const {
    tone,
    backgroundColor,
    borderColor = backgroundColor,
  } = VARIANTS[disabled ? "disabled" : variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading || hasNewLabel}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor, borderColor },
        fill && styles.fill,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={getForegroundColor(tone)} />}
      {icon && !isLoading && <Icon name={icon} size={18} tone={tone} />}
      <Text
        variant={size === "large" ? "button" : "label"}
        tone={tone}
        align="center"
        maxFontSizeMultiplier={fill ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  large: { minHeight: sizes.button },
  small: { minHeight: sizes.touchTarget },
  fill: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
