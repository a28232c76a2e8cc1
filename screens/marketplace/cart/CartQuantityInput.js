import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import IconButton from "../../../components/IconButton.js";
import Row from "../../../components/Row.js";
import TextInput from "../../../components/TextInput.js";
import { showToast } from "../../../hooks/useToastStore.js";
import { sizes } from "../../../theme/index.js";

/** Edits `qty` between 1 and the product's stock. With `onRemove`, a step below 1 calls it. */
export default function CartQuantityInput({ product: { title, stock }, qty, onChange, onRemove }) {
  const { t } = useTranslation();
  const [isBlank, setIsBlank] = useState(false);

  function changeQuantity(nextQty) {
    setIsBlank(nextQty === 0);
    if (nextQty > stock) showToast(t("cart.stockLimit", { stock }), "danger");
    if (nextQty > 0) onChange(Math.min(nextQty, stock));
  }

  return (
    <Row gap={0}>
      {qty === 1 && onRemove ? (
        <IconButton icon="trash-outline" label={t("cart.remove", { title })} onPress={onRemove} />
      ) : (
        <IconButton
          icon="remove"
          label={t("cart.decrease", { title })}
          disabled={qty === 1}
          onPress={() => changeQuantity(qty - 1)}
        />
      )}
      <Row style={styles.inputFrame}>
        <TextInput
          aria-label={t("cart.quantity", { title })}
          variant="section"
          keyboardType="number-pad"
          selectTextOnFocus
          value={isBlank ? "" : String(qty)}
          placeholder={String(qty)}
          onChangeText={(text) => changeQuantity(Number(text.replace(/\D/g, "")))}
          onBlur={() => setIsBlank(false)}
          style={styles.input}
        />
      </Row>
      <IconButton
        icon="add"
        label={t("cart.increase", { title })}
        disabled={qty >= stock}
        onPress={() => changeQuantity(qty + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  inputFrame: { width: 52 },
  input: { minHeight: sizes.touchTarget, textAlign: "center" },
});
