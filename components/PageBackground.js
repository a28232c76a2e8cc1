import { StyleSheet, View } from "react-native";
import { colors, radii } from "../theme/index.js";

export default function PageBackground({ style, children }) {
  return (
    <View style={[styles.page, style]}>
      <View style={styles.circleClip}>
        <View style={styles.circle} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  circleClip: {
    position: "absolute",
    top: 0,
    right: 0,
    width: 170,
    height: 140,
    overflow: "hidden",
  },
  circle: {
    width: 260,
    height: 260,
    marginTop: -120,
    backgroundColor: colors.accentCircle,
    borderRadius: radii.pill,
  },
});
