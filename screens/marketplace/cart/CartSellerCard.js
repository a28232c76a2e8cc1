import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import Column from "../../../components/Column.js";
import Divider from "../../../components/Divider.js";
import IconTile from "../../../components/IconTile.js";
import Row from "../../../components/Row.js";
import Text from "../../../components/Text.js";
import TextButton from "../../../components/TextButton.js";
import { formatRupiah } from "../../../domain/money.js";
import { useCart } from "../../../hooks/marketplace/useCart.js";
import { spacing } from "../../../theme/index.js";
import CartLine from "./CartLine.js";

export default function CartSellerCard({ sellerGroup }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { removeLines } = useCart();
  const { sellerBusinessId, sellerName, lines, totalIdr, isInStock } = sellerGroup;

  return (
    <Card style={styles.card}>
      <Row>
        <IconTile icon="storefront-outline" tone="violet" size={36} />
        <Text role="heading" variant="section" numberOfLines={2} style={styles.sellerName}>
          {sellerName}
        </Text>
        <TextButton
          label={t("common.delete")}
          accessibilityLabel={t("cart.removeSeller", { sellerName })}
          onPress={() => removeLines(lines)}
        />
      </Row>
      {lines.map((line) => (
        <CartLine key={line.productId} line={line} />
      ))}
      <Divider isDashed />
      <Row wrap gap={spacing.md}>
        <Column>
          <Text variant="caption" tone="secondary">
            {t("common.total")}
          </Text>
          <Text variant="title">{formatRupiah(totalIdr)}</Text>
        </Column>
        <Button
          fill
          label={t("cart.checkOut")}
          accessibilityLabel={t("cart.checkOutSeller", { sellerName })}
          disabled={!isInStock}
          onPress={() => navigation.navigate("Checkout", { sellerBusinessId })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: 10 },
  sellerName: { flex: 1 },
});
