import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import RecordScreen from "../../components/RecordScreen.js";
import Row from "../../components/Row.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import StatusBadge from "../../components/StatusBadge.js";
import Text from "../../components/Text.js";
import { formatRupiah } from "../../domain/money.js";
import { useProduct } from "../../hooks/marketplace/useProducts.js";
import { useSession } from "../../hooks/useSession.js";
import AddToCartBar from "./cart/AddToCartBar.js";
import CartButton from "./cart/CartButton.js";
import ProductPhoto from "./ProductPhoto.js";
import ContactSellerButton from "./sellers/ContactSellerButton.js";
import ProductMenuButton from "./sellers/ProductMenuButton.js";
import StockBadge from "./StockBadge.js";

export default function ProductDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { business } = useSession();
  const { productId } = route.params;
  const result = useProduct(productId);
  const isOwn = result.data?.sellerBusinessId === business.id;
  const editButton = (
    <Button
      icon="create-outline"
      label={t("listings.edit")}
      onPress={() => navigation.replace("ListingForm", { productId })}
    />
  );

  return (
    <RecordScreen
      title={t("marketplace.product")}
      result={result}
      skeletonHeights={[260, 150, 120]}
    >
      {(product) => (
        <ScreenContainer
          title={t("marketplace.product")}
          headerActions={
            <>
              <CartButton />
              {!isOwn && <ProductMenuButton product={product} />}
            </>
          }
          footer={isOwn ? editButton : <AddToCartBar product={product} />}
        >
          {product.photoPath && <ProductPhoto photoPath={product.photoPath} />}
          <Card>
            <Text variant="headline" tone="primary">
              {formatRupiah(product.priceIdr)}
            </Text>
            <Text role="heading" variant="section">
              {product.title}
            </Text>
            <Row wrap>
              <StockBadge stock={product.stock} />
              <StatusBadge
                tone="aqua"
                icon="cube-outline"
                label={t("marketplace.includesShipping")}
              />
            </Row>
            {product.description !== "" && <Text tone="secondary">{product.description}</Text>}
          </Card>
          <ListCard>
            <ListRow
              leading={<IconTile icon="storefront-outline" tone="violet" />}
              title={product.sellerName}
              subtitle={product.sellerCity}
              action={!isOwn && <ContactSellerButton product={product} />}
            />
            <ListRow
              leading={<IconTile icon="shield-checkmark-outline" tone="success" />}
              title={t("marketplace.paidThrough", {
                gateway: t(`gateway.names.${product.gateway}`),
              })}
              subtitle={t("marketplace.paidThroughHint")}
            />
          </ListCard>
        </ScreenContainer>
      )}
    </RecordScreen>
  );
}
