import { StyleSheet } from "react-native";
import { sizes, spacing } from "../theme/index.js";
import Row from "./Row.js";
import Text from "./Text.js";
import TextButton from "./TextButton.js";

/** `action` is `{ label, onPress }`. */
export default function SectionHeader({ title, action }) {
  return (
    <Row justify="space-between" style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {action && <TextButton align="flex-end" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, marginVertical: -spacing.sm },
  title: { flex: 1, paddingVertical: spacing.sm },
});
