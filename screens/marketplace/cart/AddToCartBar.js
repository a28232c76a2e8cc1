import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import Row from "../../../components/Row.js";
import { useCart } from "../../../hooks/marketplace/useCart.js";
import { useErrorToast } from "../../../hooks/useErrorMessage.js";
import { spacing } from "../../../theme/index.js";
import CartQuantityInput from "./CartQuantityInput.js";

/** Offers to add `product`; once it is in the cart, edits its quantity. */
export default function AddToCartBar({ product }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showErrorToast = useErrorToast();
  const { lines, setQuantity, removeLines } = useCart();
  const line = lines.find(({ productId }) => productId === product.id);

  function addProduct() {
    try {
      setQuantity(product, 1);
    } catch (error) {
      showErrorToast(error);
    }
  }

  if (product.stock === 0) return <Button disabled label={t("cart.outOfStock")} />;
  if (!line) return <Button icon="cart-outline" label={t("cart.add")} onPress={addProduct} />;
  return (
    <Row gap={spacing.md}>
      <CartQuantityInput
        product={product}
        qty={line.qty}
        onChange={(qty) => setQuantity(product, qty)}
        onRemove={() => removeLines([line])}
      />
      <Button fill label={t("cart.view")} onPress={() => navigation.navigate("Cart")} />
    </Row>
  );
}
