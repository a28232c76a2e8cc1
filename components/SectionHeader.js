import { StyleSheet } from "react-native";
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
      {action && <TextButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 44, marginVertical: -8 },
  title: { flex: 1 },
});
