import { StyleSheet, View } from "react-native";
import Text from "../../components/Text.js";
import { radii, spacing, tones } from "../../theme/index.js";

export default function MessageBubble({ text }) {
  return (
    <View style={styles.bubble}>
      <Text>{text}</Text>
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
