import { StyleSheet, View } from "react-native";
import { radii, tones } from "../theme/index.js";
import Text from "./Text.js";

/** A rank or a row number, at the start of a ListRow. */
export default function NumberCircle({ number, tone, ...viewProps }) {
  return (
    <View style={[styles.circle, { backgroundColor: tones[tone].tint }]} {...viewProps}>
      <Text variant="label" tone={tone}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    minWidth: 36,
    minHeight: 36,
    paddingHorizontal: 6,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
