import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Card from "../../../components/Card.js";
import Divider from "../../../components/Divider.js";
import IconTile from "../../../components/IconTile.js";
import Row from "../../../components/Row.js";
import Text from "../../../components/Text.js";
import TextButton from "../../../components/TextButton.js";
import { useCart } from "../../../hooks/marketplace/useCart.js";
import { spacing } from "../../../theme/index.js";
import CartLine from "./CartLine.js";
import CheckoutBar from "./CheckoutBar.js";

export default function CartSellerCard({ sellerGroup, hasCheckoutBar }) {
  const { t } = useTranslation();
  const { removeLines } = useCart();
  const { sellerName, lines } = sellerGroup;

  return (
    <Card style={styles.card}>
      <Row>
        <IconTile icon="storefront-outline" tone="violet" size={36} />
        <Text role="heading" variant="section" numberOfLines={2} style={styles.sellerName}>
          {sellerName}
        </Text>
        <TextButton
          label={t("cart.removeLines")}
          accessibilityLabel={t("cart.removeSeller", { sellerName })}
          onPress={() => removeLines(lines)}
        />
      </Row>
      {lines.map((line) => (
        <CartLine key={line.productId} line={line} />
      ))}
      {hasCheckoutBar && (
        <>
          <Divider isDashed />
          <CheckoutBar sellerGroup={sellerGroup} buttonVariant="tonal" />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: 10 },
  sellerName: { flex: 1 },
});
