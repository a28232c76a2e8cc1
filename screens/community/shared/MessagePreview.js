import { StyleSheet, View } from "react-native";
import Text from "../../../components/Text.js";
import { radii, spacing, tones } from "../../../theme/index.js";

// WhatsApp shows *text* in bold. The capture group puts such text at the odd indexes of a split.
const BOLD_PATTERN = /\*([^*\n]+)\*/;

export default function MessagePreview({ text }) {
  return (
    <View style={styles.bubble}>
      <Text>
        {text.split(BOLD_PATTERN).map((part, index) => (
          <Text key={index} variant={index % 2 === 1 ? "bodyStrong" : "body"}>
            {part}
          </Text>
        ))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { padding: spacing.md, backgroundColor: tones.success.tint, borderRadius: radii.input },
});
