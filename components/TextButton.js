import { StyleSheet } from "react-native";
import { useHasJustChanged } from "../hooks/useDoubleTapGuard.js";
import { sizes } from "../theme/index.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

/** `align` positions a label that is narrower than the touch target. */
export default function TextButton({
  label,
  tone = "primary",
  accessibilityLabel = label,
  align,
  disabled,
  onPress,
  style,
}) {
  const hasNewLabel = useHasJustChanged(label);

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled || hasNewLabel}
      onPress={() => onPress()}
      style={[styles.button, { alignItems: align }, style]}
    >
      <Text variant="label" tone={disabled ? "secondary" : tone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: "center" },
});
