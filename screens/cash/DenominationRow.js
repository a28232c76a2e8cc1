import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import IconButton from "../../components/IconButton.js";
import IconTile from "../../components/IconTile.js";
import InputFrame from "../../components/InputFrame.js";
import ListRow from "../../components/ListRow.js";
import Row from "../../components/Row.js";
import TextInput from "../../components/TextInput.js";
import { formatRupiah } from "../../domain/money.js";
import { useInputFocus } from "../../hooks/useInputFocus.js";
import { sizes, spacing } from "../../theme/index.js";

const MAX_PIECE_COUNT = 9999;
const COIN_TILE = { icon: "disc-outline", tone: "neutral" };
// Each tone is the closest to the banknote's printed colour.
const BANKNOTE_TONES = {
  100000: "danger",
  50000: "primary",
  20000: "success",
  10000: "violet",
  5000: "warning",
  2000: "neutral",
  1000: "aqua",
};

export default function DenominationRow({ denomination: { kind, valueIdr }, count, onChange }) {
  const { t } = useTranslation();
  const { isFocused, focusProps } = useInputFocus();
  const kindLabel = t(`denominations.kinds.${kind}`);
  const tile =
    kind === "coin" ? COIN_TILE : { icon: "cash-outline", tone: BANKNOTE_TONES[valueIdr] };
  const name = `${kindLabel} ${formatRupiah(valueIdr)}`;

  function handleChangeText(text) {
    if (/^\d*$/.test(text) && Number(text) <= MAX_PIECE_COUNT) onChange(Number(text));
  }

  return (
    <ListRow
      leading={<IconTile size={34} {...tile} />}
      title={formatRupiah(valueIdr)}
      subtitle={count > 0 ? `= ${formatRupiah(count * valueIdr)}` : kindLabel}
      action={
        <Row gap={spacing.xs}>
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
  frame: { width: 60, minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
  input: { minHeight: sizes.touchTarget, textAlign: "center" },
});
