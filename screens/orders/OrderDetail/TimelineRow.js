import { StyleSheet, View } from "react-native";
import Column from "../../../components/Column.js";
import Icon from "../../../components/Icon.js";
import Row from "../../../components/Row.js";
import Text from "../../../components/Text.js";
import { radii, tones } from "../../../theme/index.js";

const MARKER_SIZE = 26;
const MARKER_GAP = 10;

export default function TimelineRow({
  icon,
  tone,
  isCurrent = false,
  title,
  caption,
  staffName,
  detail,
  reason,
}) {
  const backgroundColor = isCurrent ? tones[tone].foreground : tones[tone].tint;
  const description = [detail, reason].filter(Boolean).join(" · ");

  return (
    <Column accessible>
      <Row gap={MARKER_GAP}>
        <View style={[styles.marker, { backgroundColor }]}>
          <Icon name={icon} size={14} tone={isCurrent ? "inverse" : tone} />
        </View>
        <Column fill>
          <Text variant="bodyStrong" tone={tone === "neutral" ? "secondary" : "default"}>
            {title}
          </Text>
        </Column>
        <Column align="flex-end" style={styles.stamp}>
          {Boolean(staffName) && (
            <Text variant="micro" tone="secondary" numberOfLines={1}>
              {staffName}
            </Text>
          )}
          <Text variant="caption" tone="secondary">
            {caption}
          </Text>
        </Column>
      </Row>
      {description !== "" && (
        <Text variant="caption" tone={tone} style={styles.description}>
          {description}
        </Text>
      )}
    </Column>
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
  stamp: { maxWidth: "42%" },
  description: { marginLeft: MARKER_SIZE + MARKER_GAP },
});
