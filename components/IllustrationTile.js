import { StyleSheet, View } from "react-native";
import { colors, radii } from "../theme/index.js";
import Illustration from "./Illustration.js";

/** An Illustration on a white tile, for a HeroCard. */
export default function IllustrationTile({ name }) {
  return (
    <View style={styles.tile}>
      <Illustration name={name} size={44} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 6, backgroundColor: colors.card, borderRadius: radii.tile },
});
