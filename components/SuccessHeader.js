import { StyleSheet, View } from "react-native";
import { radii, spacing, tones } from "../theme/index.js";
import Column from "./Column.js";
import Icon from "./Icon.js";
import Text from "./Text.js";

export default function SuccessHeader({ title, message }) {
  return (
    <Column align="center" gap={spacing.sm} style={styles.header}>
      <View style={styles.circle}>
        <Icon name="checkmark-circle" size={56} tone="success" />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text tone="secondary" align="center">
          {message}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.gutter },
  circle: {
    width: 76,
    height: 76,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: tones.success.tint,
    borderRadius: radii.pill,
  },
});
