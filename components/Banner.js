import { StyleSheet, View } from "react-native";
import { radii, spacing, tones } from "../theme/index.js";
import Column from "./Column.js";
import Icon from "./Icon.js";
import Row from "./Row.js";
import Text, { MAX_COMPACT_FONT_SCALE } from "./Text.js";

/** A tinted notice. `value` is a prominent amount at its right; `action` is a control. */
export default function Banner({
  tone = "primary",
  icon = "information-circle-outline",
  title,
  message,
  value,
  action,
  style,
}) {
  return (
    <Row
      accessible={!action}
      wrap={Boolean(value)}
      gap={10}
      style={[styles.banner, { backgroundColor: tones[tone].tint }, style]}
    >
      <Icon name={icon} size={22} tone={tone} />
      <Column fill style={Boolean(value) && styles.label}>
        {Boolean(title) && (
          <Text variant="bodyStrong" tone={tone}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text variant="caption" tone={tone}>
            {message}
          </Text>
        )}
      </Column>
      {Boolean(value) && (
        <Text
          variant="title"
          tone={tone}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.value}
        >
          {value}
        </Text>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignContent: "center",
    rowGap: 0,
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
  },
  // A `value` that would leave the label less than this width moves to its own line.
  label: { minWidth: 84 },
  value: { marginLeft: "auto" },
  action: { marginVertical: -spacing.sm },
});
