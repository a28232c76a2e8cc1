import { StyleSheet } from "react-native";
import { colors, radii, sizes, tones } from "../theme/index.js";
import Icon from "./Icon.js";
import Touchable from "./Touchable.js";

const ICON_TONES = {
  default: "default",
  plain: "default",
  selected: "primary",
  inverse: "inverse",
};

/** `variant` is "default", "plain" inside another control, "selected", or "inverse" on a dark surface. */
export default function IconButton({ icon, label, variant = "default", disabled, onPress }) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], disabled && styles.disabled]}
    >
      <Icon name={icon} tone={ICON_TONES[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  default: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 },
  selected: { backgroundColor: tones.primary.tint, borderColor: colors.primary, borderWidth: 1 },
  inverse: { backgroundColor: colors.onPrimaryOverlay },
  disabled: { opacity: 0.4 },
});
