import { Pressable, StyleSheet } from "react-native";

/** A Pressable with the app's press feedback. Its role is "button" by default. */
export default function Touchable({ style, ...props }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
