import { StyleSheet } from "react-native";
import { spacing } from "../theme/index.js";
import Row from "./Row.js";
import Text from "./Text.js";

export default function DetailRow({ label, value, valueTone, isTotal = false }) {
  return (
    <Row accessible align="flex-start" gap={spacing.md} style={styles.row}>
      <Text
        variant={isTotal ? "bodyStrong" : "body"}
        tone={isTotal ? "default" : "secondary"}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        variant={isTotal ? "section" : "bodyStrong"}
        tone={valueTone}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: "stretch" },
  label: { flex: 1 },
  value: { maxWidth: "62%" },
});
