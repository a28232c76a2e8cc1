import { useState } from "react";
import { TextInput as NativeTextInput, StyleSheet } from "react-native";
import { colors, typography } from "../theme/index.js";
import { MAX_FONT_SCALE } from "./Text.js";

/** An unframed input in the app's typeface. `variant` is a key of `typography`. */
export default function TextInput({
  variant = "input",
  selectTextOnFocus = false,
  onFocus,
  onBlur,
  style,
  ...props
}) {
  const [isFocused, setIsFocused] = useState(false);
  // A lineHeight displaces the text of a single-line input on iOS.
  const { fontFamily, fontSize } = typography[variant];

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      // Android selects again at the next layout, and a keystroke then replaces the typed digits.
      selectTextOnFocus={selectTextOnFocus && !isFocused}
      onFocus={handleFocus}
      onBlur={handleBlur}
      style={[styles.input, { fontFamily, fontSize }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
