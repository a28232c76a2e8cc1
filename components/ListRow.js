import { StyleSheet, View } from "react-native";
import Column from "./Column.js";
import Icon from "./Icon.js";
import Row from "./Row.js";
import Text, { MAX_COMPACT_FONT_SCALE } from "./Text.js";
import Touchable from "./Touchable.js";

/**
 * `value` (text) and `trailing` (an element) are part of the pressable area; `action` is a separate
 * control beside it. A pressable row with none of them shows a chevron, unless `hasChevron` is
 * false.
 */
export default function ListRow({
  leading,
  title,
  titleTone,
  subtitle,
  value,
  valueTone,
  trailing,
  action,
  hasChevron = true,
  onPress,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  const pressProps = onPress ? { onPress: () => onPress() } : {};
  const hasTrailingContent = Boolean(value || trailing);

  return (
    <Row>
      <Container style={styles.content} {...pressProps} {...props}>
        {leading}
        <Column fill>
          <Text variant="bodyStrong" tone={titleTone} numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" tone="secondary">
              {subtitle}
            </Text>
          )}
        </Column>
        {hasTrailingContent && (
          <Column align="flex-end" gap={2}>
            {Boolean(value) && (
              <Text
                variant="bodyStrong"
                tone={valueTone}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {value}
              </Text>
            )}
            {trailing}
          </Column>
        )}
        {onPress && hasChevron && !hasTrailingContent && !action && (
          <Icon name="chevron-forward" size={18} tone="secondary" />
        )}
      </Container>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: 56,
    paddingVertical: 9,
  },
});
