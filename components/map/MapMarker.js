import { StyleSheet, View } from "react-native";
import { colors, getForegroundColor, radii, spacing } from "../../theme/index.js";
import Column from "../Column.js";
import Icon from "../Icon.js";
import Text from "../Text.js";

export default function MapMarker({ icon, tone, label }) {
  const fill = { backgroundColor: getForegroundColor(tone) };

  return (
    <Column align="center">
      {Boolean(label) && (
        <View style={styles.label}>
          <Text variant="micro" tone={tone} numberOfLines={1} allowFontScaling={false}>
            {label}
          </Text>
        </View>
      )}
      <View style={[styles.head, fill]}>
        <Icon name={icon} size={16} tone="inverse" />
      </View>
      <View style={[styles.pointer, fill]} />
    </Column>
  );
}

const styles = StyleSheet.create({
  label: {
    maxWidth: 170,
    marginBottom: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    backgroundColor: colors.card,
    borderColor: colors.inputBorder,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  head: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderColor: colors.card,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  pointer: { width: 3, height: 8, marginTop: -2, borderRadius: radii.pill },
});
