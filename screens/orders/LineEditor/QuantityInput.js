import { StyleSheet } from "react-native";
import InputFrame from "../../../components/InputFrame.js";
import Text from "../../../components/Text.js";
import TextInput from "../../../components/TextInput.js";
import { useInputFocus } from "../../../hooks/useInputFocus.js";
import { colors, sizes, spacing } from "../../../theme/index.js";

/** A large number with its `unitLabel`, bound to a react-hook-form `controller`. */
export default function QuantityInput({ controller, unitLabel, style, ...inputProps }) {
  const { ref, value, onChange, onBlur } = controller.field;
  const { isFocused, focusProps } = useInputFocus(onBlur);

  return (
    <InputFrame
      isFocused={isFocused}
      hasError={controller.fieldState.invalid}
      style={[styles.frame, style]}
    >
      <TextInput
        ref={ref}
        variant="title"
        placeholder="0"
        placeholderTextColor={colors.inputBorder}
        selectTextOnFocus
        value={value}
        onChangeText={onChange}
        style={styles.input}
        {...focusProps}
        {...inputProps}
      />
      <Text tone="secondary" maxFontSizeMultiplier={1.1}>
        {unitLabel}
      </Text>
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, gap: spacing.xs, paddingLeft: spacing.xs, paddingRight: 10 },
  input: { minHeight: sizes.input - 2, textAlign: "center" },
});
