import { StyleSheet, View } from "react-native";
import { spacing } from "../theme/index.js";
import Column from "./Column.js";
import Icon from "./Icon.js";
import Row from "./Row.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

/**
 * `value` (text) and `trailing` (an element) are part of the pressable area; `action` is a separate
 * control beside it. A pressable row with none of them shows a chevron.
 */
export default function ListRow({
  leading,
  title,
  subtitle,
  value,
  valueTone,
  trailing,
  action,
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
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" tone="secondary">
              {subtitle}
            </Text>
          )}
        </Column>
        {hasTrailingContent && (
          <Column align="flex-end" gap={spacing.xs}>
            {Boolean(value) && (
              <Text variant="bodyStrong" tone={valueTone}>
                {value}
              </Text>
            )}
            {trailing}
          </Column>
        )}
        {onPress && !hasTrailingContent && !action && (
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
