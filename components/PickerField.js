import { StyleSheet } from "react-native";
import Field from "./Field.js";
import Icon from "./Icon.js";
import InputFrame from "./InputFrame.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

/** A field that shows `text` and opens a picker when pressed. */
export default function PickerField({
  label,
  hint,
  error,
  icon,
  text,
  placeholder,
  onPress,
  style,
}) {
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Touchable aria-label={label} aria-valuetext={text} onPress={() => onPress()}>
        <InputFrame hasError={Boolean(error)}>
          {icon && <Icon name={icon} tone="secondary" />}
          <Text
            variant="input"
            tone={text ? "default" : "secondary"}
            numberOfLines={1}
            style={styles.text}
          >
            {text ?? placeholder}
          </Text>
          <Icon name="chevron-down" size={18} tone="secondary" />
        </InputFrame>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
