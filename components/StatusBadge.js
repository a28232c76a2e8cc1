import { StyleSheet } from "react-native";
import { colors, radii, spacing, tones } from "../theme/index.js";
import Icon from "./Icon.js";
import Row from "./Row.js";
import Text from "./Text.js";

/** `tone` is a key of `tones`, or "inverse" on a HeroCard. */
export default function StatusBadge({ label, tone = "neutral", icon }) {
  const backgroundColor = tone === "inverse" ? colors.onPrimaryOverlay : tones[tone].tint;

  return (
    <Row gap={spacing.xs} style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="captionStrong" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.pill },
});
