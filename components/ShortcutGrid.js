import { StyleSheet } from "react-native";
import { spacing } from "../theme/index.js";
import Card from "./Card.js";
import IconTile from "./IconTile.js";
import Row from "./Row.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

/** A card of `shortcuts`, `{ label, icon, tone, onPress }`, four to a row. Falsy entries are skipped. */
export default function ShortcutGrid({ title, shortcuts }) {
  return (
    <Card>
      {title && (
        <Text role="heading" variant="section">
          {title}
        </Text>
      )}
      <Row wrap gap={0} align="flex-start" style={styles.grid}>
        {shortcuts.filter(Boolean).map(({ label, icon, tone, onPress }) => (
          <Touchable
            key={label}
            aria-label={label}
            onPress={() => onPress()}
            style={styles.shortcut}
          >
            <IconTile icon={icon} tone={tone} size={48} />
            <Text variant="captionStrong" align="center" maxFontSizeMultiplier={1.05}>
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: spacing.md, marginHorizontal: -spacing.md },
  shortcut: { width: "25%", alignItems: "center", gap: 6 },
});
