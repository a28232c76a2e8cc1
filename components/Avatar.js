import { StyleSheet, View } from "react-native";
import { sumBy } from "../domain/collections.js";
import { radii, sizes, tones } from "../theme/index.js";
import Text from "./Text.js";

const AVATAR_TONES = ["primary", "violet", "aqua", "warning", "success"];

function getInitials(name) {
  const words = name.split(" ").filter(Boolean).slice(0, 2);
  return words.map((word) => [...word][0].toUpperCase()).join("");
}

export default function Avatar({ name, size = sizes.rowLeading }) {
  const hash = sumBy([...name], (character) => character.codePointAt(0));
  const tone = AVATAR_TONES[hash % AVATAR_TONES.length];

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: tones[tone].tint }]}
    >
      <Text variant={size > 50 ? "title" : "bodyStrong"} tone={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
});
