import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Column from "../../../components/Column.js";
import IconButton from "../../../components/IconButton.js";
import Row from "../../../components/Row.js";
import Text from "../../../components/Text.js";
import { formatRupiah } from "../../../domain/money.js";
import { useCart } from "../../../hooks/marketplace/useCart.js";
import ProductThumbnail from "../ProductThumbnail.js";
import CartQuantityInput from "./CartQuantityInput.js";

export default function CartLine({ line }) {
  const { t } = useTranslation();
  const { setQuantity, removeLines } = useCart();
  const { product, qty } = line;
  const { title, priceIdr, stock } = product;

  return (
    <Row align="flex-start" gap={10}>
      <ProductThumbnail photoPath={product.photoPath} />
      <Column fill gap={2}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {qty > stock && (
          <Text variant="captionStrong" tone="danger">
            {stock === 0 ? t("cart.outOfStock") : t("cart.stockLimit", { stock })}
          </Text>
        )}
        <Row wrap gap={0} justify="flex-end">
          <Text variant="bodyStrong" tone="primary" style={styles.price}>
            {formatRupiah(priceIdr)}
          </Text>
          {stock === 0 ? (
            <IconButton
              icon="trash-outline"
              label={t("cart.remove", { title })}
              onPress={() => removeLines([line])}
            />
          ) : (
            <CartQuantityInput
              product={product}
              qty={qty}
              onChange={(nextQty) => setQuantity(product, nextQty)}
              onRemove={() => removeLines([line])}
            />
          )}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  price: { flexGrow: 1 },
});
