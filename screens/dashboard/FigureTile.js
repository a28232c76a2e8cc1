import { StyleSheet } from "react-native";
import Card from "../../components/Card.js";
import Column from "../../components/Column.js";
import IconTile from "../../components/IconTile.js";
import Row from "../../components/Row.js";
import StatusBadge from "../../components/StatusBadge.js";
import Text from "../../components/Text.js";
import { spacing } from "../../theme/index.js";

/** `badge` holds StatusBadge props. */
export default function FigureTile({ icon, tone, label, value = "–", badge, onPress }) {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Row wrap justify="space-between" gap={spacing.xs}>
        <IconTile icon={icon} tone={tone} size={36} />
        {badge && <StatusBadge {...badge} />}
      </Row>
      <Column>
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
        <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, justifyContent: "space-between", padding: spacing.md },
});
