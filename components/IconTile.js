import { StyleSheet, View } from "react-native";
import { radii, sizes, tones } from "../theme/index.js";
import Icon from "./Icon.js";

export default function IconTile({ icon, tone = "primary", size = sizes.rowLeading }) {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: radii.tile },
});
