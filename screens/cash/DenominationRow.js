import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import IconButton from "../../components/IconButton.js";
import InputFrame from "../../components/InputFrame.js";
import ListRow from "../../components/ListRow.js";
import Row from "../../components/Row.js";
import TextInput from "../../components/TextInput.js";
import { formatRupiah } from "../../domain/money.js";
import { useInputFocus } from "../../hooks/useInputFocus.js";
import { sizes, spacing } from "../../theme/index.js";

const MAX_PIECE_COUNT = 9999;

export default function DenominationRow({ denomination: { kind, valueIdr }, count, onChange }) {
  const { t } = useTranslation();
  const { isFocused, focusProps } = useInputFocus();
  const kindLabel = t(`denominations.kinds.${kind}`);
  const name = `${kindLabel} ${formatRupiah(valueIdr)}`;

  function handleChangeText(text) {
    if (/^\d*$/.test(text) && Number(text) <= MAX_PIECE_COUNT) onChange(Number(text));
  }

  return (
    <ListRow
      title={formatRupiah(valueIdr)}
      subtitle={count > 0 ? `${kindLabel} · ${formatRupiah(count * valueIdr)}` : kindLabel}
      action={
        <Row gap={6}>
          <IconButton
            icon="remove"
            label={t("denominations.decrement", { name })}
            disabled={count === 0}
            onPress={() => onChange(count - 1)}
          />
          <InputFrame isFocused={isFocused} style={styles.frame}>
            <TextInput
              aria-label={name}
              variant="section"
              keyboardType="number-pad"
              placeholder="0"
              selectTextOnFocus
              value={count > 0 ? String(count) : ""}
              onChangeText={handleChangeText}
              style={styles.input}
              {...focusProps}
            />
          </InputFrame>
          <IconButton
            icon="add"
            label={t("denominations.increment", { name })}
            disabled={count === MAX_PIECE_COUNT}
            onPress={() => onChange(count + 1)}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  frame: { width: 66, minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
  input: { minHeight: sizes.touchTarget, textAlign: "center" },
});
