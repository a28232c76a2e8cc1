import { StyleSheet, View } from "react-native";
import { colors } from "../theme/index.js";

export default function Divider({ isDashed = false }) {
  if (!isDashed) return <View style={styles.solid} />;
  // iOS draws dashes only on a complete border, so the clip shows the top edge of one.
  return (
    <View style={styles.clip}>
      <View style={styles.dashed} />
    </View>
  );
}

const styles = StyleSheet.create({
  solid: { height: 1, alignSelf: "stretch", backgroundColor: colors.border },
  clip: { height: 1, alignSelf: "stretch", overflow: "hidden" },
  dashed: { height: 4, borderColor: colors.inputBorder, borderStyle: "dashed", borderWidth: 1 },
});
