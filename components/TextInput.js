import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { TextInput as NativeTextInput, StyleSheet } from "react-native";
import { useModalLayer } from "../hooks/useModalLayer.js";
import { colors, typography } from "../theme/index.js";
import { MAX_FONT_SCALE } from "./Text.js";

/** An unframed input in the app's typeface. `variant` is a key of `typography`. */
export default function TextInput({
  ref,
  variant = "input",
  autoFocus = false,
  selectTextOnFocus = false,
  onFocus,
  onBlur,
  style,
  ...props
}) {
  const inputRef = useRef(null);
  const { isShown } = useModalLayer();
  // Android raises no keyboard for an input that takes focus before its Modal is shown.
  const [isFocusDeferred] = useState(autoFocus && !isShown);
  const [isFocused, setIsFocused] = useState(false);
  // A lineHeight displaces the text of a single-line input on iOS.
  const { fontFamily, fontSize } = typography[variant];

  useImperativeHandle(ref, () => inputRef.current, []);

  useEffect(() => {
    if (isFocusDeferred && isShown) inputRef.current.focus();
  }, [isFocusDeferred, isShown]);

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
      ref={inputRef}
      autoFocus={autoFocus && !isFocusDeferred}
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
  input: { flex: 1, padding: 0, color: colors.text },
});
