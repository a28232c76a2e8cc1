import { StyleSheet, View } from "react-native";
import { colors, radii, spacing, tones } from "../theme/index.js";
import Card from "./Card.js";
import IconTile from "./IconTile.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

/**
 * A card of `shortcuts`, `{ label, icon, tone, onPress, badgeLabel? }`, four to a row. Falsy entries
 * are skipped. `badgeLabel` adds a dot, and describes it to a screen reader.
 */
export default function ShortcutGrid({ title, shortcuts }) {
  return (
    <Card>
      {title && (
        <Text role="heading" variant="section">
          {title}
        </Text>
      )}
      <View style={styles.grid}>
        {shortcuts.filter(Boolean).map(({ label, icon, tone, badgeLabel, onPress }) => (
          <Touchable
            key={label}
            aria-label={label}
            aria-valuetext={badgeLabel}
            onPress={() => onPress()}
            style={styles.shortcut}
          >
            <View>
              <IconTile icon={icon} tone={tone} size={48} />
              {badgeLabel && <View style={styles.badge} />}
            </View>
            <Text
              variant="captionStrong"
              align="center"
              maxFontSizeMultiplier={1.05}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: spacing.md,
    marginHorizontal: -spacing.md,
  },
  shortcut: { width: "25%", alignItems: "center", gap: 6 },
  label: { letterSpacing: -0.2 },
  badge: {
    position: "absolute",
    top: -3,
    right: -3,
    width: 16,
    height: 16,
    backgroundColor: tones.danger.foreground,
    borderColor: colors.card,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
});
