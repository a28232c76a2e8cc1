import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Card from "../../../components/Card.js";
import Field from "../../../components/Field.js";
import IconButton from "../../../components/IconButton.js";
import InputFrame from "../../../components/InputFrame.js";
import Row from "../../../components/Row.js";
import Text from "../../../components/Text.js";
import TextInput from "../../../components/TextInput.js";
import { formatRupiah } from "../../../domain/money.js";
import { lineDraftSchema, stepQuantityText } from "../../../domain/orders/lineDraft.js";
import { formatQuantity, UNIT_SYMBOLS } from "../../../domain/quantity.js";
import { useInputFocus } from "../../../hooks/useInputFocus.js";
import { colors, sizes, spacing } from "../../../theme/index.js";
import { formatUnitPrice } from "../../services/serviceDisplay.js";

export default function LineCard({ control, index, terms, autoFocus, onRemove }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: `lines.${index}.quantityText` });
  const { ref, value: quantityText, onChange, onBlur } = field;
  const { isFocused, focusProps } = useInputFocus(onBlur);
  const { name, unit, unitPriceIdr } = terms;
  const line = lineDraftSchema.safeParse({ terms, quantityText }).data;
  const minimumHint =
    line?.qty > line?.measuredQty &&
    t("orders.lines.minimumBilled", { quantity: formatQuantity(line.qty, unit) });

  function getStepProps(direction) {
    const nextText = stepQuantityText({ terms, quantityText }, direction);
    return { disabled: nextText === null, onPress: () => onChange(nextText) };
  }

  return (
    <Card>
      <Row align="flex-start">
        <Text variant="bodyStrong" style={styles.name}>
          {name}
        </Text>
        <Text variant="bodyStrong" tone={line ? "default" : "secondary"}>
          {line ? formatRupiah(line.subtotalIdr) : formatUnitPrice(unitPriceIdr, unit)}
        </Text>
      </Row>
      <Field hint={minimumHint} error={fieldState.error && { code: fieldState.error.message }}>
        <Row>
          <IconButton
            icon="remove"
            label={t("orders.lines.decrease", { name })}
            {...getStepProps(-1)}
          />
          <InputFrame isFocused={isFocused} hasError={fieldState.invalid} style={styles.frame}>
            <TextInput
              ref={ref}
              aria-label={t("orders.lines.quantity", { name })}
              variant="title"
              keyboardType={unit === "pcs" ? "number-pad" : "decimal-pad"}
              placeholder="0"
              placeholderTextColor={colors.inputBorder}
              autoFocus={autoFocus}
              selectTextOnFocus
              value={quantityText}
              onChangeText={onChange}
              style={styles.input}
              {...focusProps}
            />
            <Text tone="secondary">{UNIT_SYMBOLS[unit]}</Text>
          </InputFrame>
          <IconButton
            icon="add"
            label={t("orders.lines.increase", { name })}
            {...getStepProps(1)}
          />
          <IconButton
            icon="trash-outline"
            label={t("orders.lines.remove", { name })}
            onPress={onRemove}
          />
        </Row>
      </Field>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  frame: { flex: 1, gap: spacing.xs, paddingHorizontal: 10 },
  input: { minHeight: sizes.input - 2, textAlign: "center" },
});
