import { StyleSheet } from "react-native";
import { useInputFocus } from "../hooks/useInputFocus.js";
import { sizes, spacing } from "../theme/index.js";
import Field from "./Field.js";
import Icon from "./Icon.js";
import InputFrame from "./InputFrame.js";
import Text from "./Text.js";
import TextInput from "./TextInput.js";
import Touchable from "./Touchable.js";

/** `action`, `{ icon, label, onPress }`, is a button inside the frame. Other props go to the input. */
export default function TextField({
  label,
  hint,
  error,
  icon,
  prefix,
  suffix,
  action,
  value,
  onChange,
  onBlur,
  style,
  ...inputProps
}) {
  const { isFocused, focusProps } = useInputFocus(onBlur);

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <InputFrame isFocused={isFocused} hasError={Boolean(error)}>
        {icon && <Icon name={icon} tone="secondary" />}
        {prefix && <Text tone="secondary">{prefix}</Text>}
        <TextInput
          aria-label={label}
          value={String(value ?? "")}
          onChangeText={onChange}
          style={inputProps.multiline ? styles.multiline : styles.singleLine}
          {...focusProps}
          {...inputProps}
        />
        {suffix && <Text tone="secondary">{suffix}</Text>}
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <Icon name={action.icon} tone="secondary" />
          </Touchable>
        )}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  singleLine: { minHeight: sizes.input - 2 },
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: "top" },
  action: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    marginRight: -spacing.md,
  },
});
