import { StyleSheet, View } from "react-native";
import Text from "../../../components/Text.js";
import { radii, spacing, tones } from "../../../theme/index.js";

export default function MessagePreview({ text }) {
  return (
    <View style={styles.bubble}>
      <Text>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { padding: spacing.md, backgroundColor: tones.success.tint, borderRadius: radii.input },
});
