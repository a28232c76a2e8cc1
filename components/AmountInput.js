import { StyleSheet } from "react-native";
import { formatInteger } from "../domain/money.js";
import { useInputFocus } from "../hooks/useInputFocus.js";
import { colors, sizes, spacing } from "../theme/index.js";
import { formatAmountText, toAmountText } from "../utils/formatAmountText.js";
import ChipGroup from "./ChipGroup.js";
import Column from "./Column.js";
import Field from "./Field.js";
import InputFrame from "./InputFrame.js";
import Row from "./Row.js";
import Text from "./Text.js";
import TextButton from "./TextButton.js";
import TextInput from "./TextInput.js";

// Rp125.000.000 fits a 360 dp screen up to this scale.
const MAX_AMOUNT_FONT_SCALE = 1.1;

/**
 * A rupiah input. `value` is text or a number; `onChange` receives text for `rupiahSchema`.
 * `presets` are `{ amountIdr, label? }`; `action` is `{ label, onPress }`.
 */
export default function AmountInput({
  label,
  hint,
  error,
  presets = [],
  action,
  value,
  onChange,
  onBlur,
  ...inputProps
}) {
  const { isFocused, focusProps } = useInputFocus(onBlur);
  const text = toAmountText(value);
  const presetOptions = presets.map((preset) => ({
    value: formatInteger(preset.amountIdr),
    label: preset.label ?? formatInteger(preset.amountIdr),
  }));

  return (
    <Column gap={spacing.md}>
      <Field hint={hint} error={error}>
        <InputFrame isFocused={isFocused} hasError={Boolean(error)} style={styles.frame}>
          <Column fill>
            <Row justify="space-between">
              <Text variant="caption" tone="secondary" style={styles.label}>
                {label}
              </Text>
              {action && <TextButton {...action} style={styles.action} />}
            </Row>
            <Row gap={0}>
              <Text variant="display" maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE} aria-hidden>
                Rp
              </Text>
              <TextInput
                aria-label={label}
                variant="display"
                maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE}
                keyboardType="number-pad"
                placeholder="0"
                placeholderTextColor={colors.inputBorder}
                selectTextOnFocus
                value={text}
                onChangeText={(nextText) => onChange(formatAmountText(nextText, text))}
                style={styles.input}
                {...focusProps}
                {...inputProps}
              />
            </Row>
          </Column>
        </InputFrame>
      </Field>
      {presets.length > 0 && (
        <ChipGroup
          layout={presets.length > 1 ? "fill" : "wrap"}
          options={presetOptions}
          value={text}
          onChange={onChange}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { paddingTop: spacing.md, paddingBottom: spacing.sm, paddingHorizontal: spacing.gutter },
  label: { flexShrink: 1 },
  action: { marginVertical: -spacing.md },
  input: { minHeight: sizes.touchTarget },
});
