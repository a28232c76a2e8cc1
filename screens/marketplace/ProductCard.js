import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "../../components/Card.js";
import Column from "../../components/Column.js";
import Text from "../../components/Text.js";
import { formatRupiah } from "../../domain/money.js";
import { useSession } from "../../hooks/useSession.js";
import { spacing } from "../../theme/index.js";
import ProductThumbnail from "./ProductThumbnail.js";
import StockBadge, { LOW_STOCK_COUNT } from "./StockBadge.js";

export default function ProductCard({ product }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = useSession().business.id === product.sellerBusinessId;

  return (
    <Card
      onPress={() => navigation.navigate("ProductDetail", { productId: product.id })}
      style={styles.card}
    >
      <View style={styles.photoFrame}>
        <ProductThumbnail photoPath={product.photoPath} style={styles.photo} />
      </View>
      <Column gap={2} style={styles.details}>
        <Text variant="label" numberOfLines={2} style={styles.title}>
          {product.title}
        </Text>
        <Text variant="section" tone="primary" numberOfLines={1} adjustsFontSizeToFit>
          {formatRupiah(product.priceIdr)}
        </Text>
        <Text variant="caption" tone={isOwn ? "violet" : "secondary"} numberOfLines={1}>
          {isOwn ? t("marketplace.ownListing") : product.sellerName}
        </Text>
      </Column>
      {product.stock <= LOW_STOCK_COUNT && (
        <View style={styles.badge}>
          <StockBadge stock={product.stock} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 6 },
  photoFrame: { aspectRatio: 1.15 },
  photo: { width: "100%", height: "100%" },
  details: { flexGrow: 1, paddingHorizontal: 6, paddingBottom: 6 },
  title: { flexGrow: 1 },
  badge: { position: "absolute", top: spacing.md, left: spacing.md },
});
