import { ActivityIndicator, StyleSheet, View } from "react-native";
import Icon from "../../components/Icon.js";
import Text from "../../components/Text.js";
import Touchable from "../../components/Touchable.js";
import { colors, radii, spacing } from "../../theme/index.js";

const ICON_SIZE = 52;

export default function ClockButton({ label, icon, isLoading, disabled, onPress }) {
  const tone = disabled ? "secondary" : "primary";

  return (
    <View style={styles.ring}>
      <Touchable
        aria-label={label}
        aria-busy={isLoading}
        disabled={disabled || isLoading}
        onPress={() => onPress()}
        style={[styles.button, disabled && styles.disabled]}
      >
        {isLoading ? (
          <ActivityIndicator size="large" color={colors.primary} style={styles.spinner} />
        ) : (
          <Icon name={icon} size={ICON_SIZE} tone={tone} />
        )}
        <Text variant="button" tone={tone} align="center" maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: "center",
    padding: spacing.md,
    backgroundColor: colors.onPrimaryOverlay,
    borderRadius: radii.pill,
  },
  button: {
    width: 148,
    height: 148,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.card,
    borderRadius: radii.pill,
  },
  disabled: { backgroundColor: colors.disabled },
  spinner: { height: ICON_SIZE },
});
