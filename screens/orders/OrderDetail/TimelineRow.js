import { StyleSheet, View } from "react-native";
import Column from "../../../components/Column.js";
import Icon from "../../../components/Icon.js";
import Row from "../../../components/Row.js";
import Text from "../../../components/Text.js";
import { colors, radii, spacing, tones } from "../../../theme/index.js";

const MARKER_SIZE = 26;

export default function TimelineRow({
  icon,
  tone,
  isCurrent = false,
  isLast,
  title,
  caption,
  detail,
  reason,
}) {
  const backgroundColor = isCurrent ? tones[tone].foreground : tones[tone].tint;
  const description = [detail, reason].filter(Boolean).join(" · ");

  return (
    <Row accessible align="stretch" gap={10}>
      <Column align="center">
        <View style={[styles.marker, { backgroundColor }]}>
          <Icon name={icon} size={14} tone={isCurrent ? "inverse" : tone} />
        </View>
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column fill style={styles.content}>
        <Text variant="bodyStrong" tone={tone === "neutral" ? "secondary" : "default"}>
          {title}
        </Text>
        {description !== "" && (
          <Text variant="caption" tone={tone}>
            {description}
          </Text>
        )}
        <Text variant="caption" tone="secondary">
          {caption}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  connector: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.border },
  content: { paddingTop: 3, paddingBottom: spacing.sm },
});
