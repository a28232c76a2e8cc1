import { StyleSheet, View } from "react-native";
import Text from "../../components/Text.js";
import { radii, spacing, tones } from "../../theme/index.js";

// WhatsApp shows *text* in bold. The capture group puts such text at the odd indexes of a split.
const BOLD_PATTERN = /\*([^*\n]+)\*/;

function renderPart(part, index) {
  if (index % 2 === 0) return part;
  return (
    <Text key={index} variant="bodyStrong">
      {part}
    </Text>
  );
}

export default function MessageBubble({ text }) {
  return (
    <View style={styles.bubble}>
      <Text>{text.split(BOLD_PATTERN).map(renderPart)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    backgroundColor: tones.success.tint,
    borderRadius: radii.input,
    borderTopRightRadius: spacing.xs,
  },
});
