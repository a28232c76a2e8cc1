import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import EmptyState from "../../../components/EmptyState.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import PaginatedList from "../../../components/PaginatedList.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { formatRupiah } from "../../../domain/money.js";
import { useOwnProducts } from "../../../hooks/marketplace/useProducts.js";
import { useSession } from "../../../hooks/useSession.js";
import ProductThumbnail from "../ProductThumbnail.js";
import StockBadge from "../StockBadge.js";

export default function ListingListScreen({ navigation }) {
  const { t } = useTranslation();
  const { gateway } = useSession().business;
  const products = useOwnProducts();
  const addAction = {
    label: t("listings.add"),
    icon: "add",
    onPress: () => navigation.navigate("ListingForm"),
  };
  const connectAction = {
    label: t("gateway.connect"),
    icon: "link-outline",
    onPress: () => navigation.navigate("Gateway"),
  };

  return (
    <ScreenContainer
      title={t("listings.title")}
      isScrollable={false}
      footer={products.data?.length > 0 && <Button {...addAction} />}
    >
      <PaginatedList
        result={products}
        emptyState={
          <EmptyState
            illustration="priceTag"
            title={t("listings.emptyTitle")}
            hint={gateway ? t("listings.emptyHint") : t("listings.connectHint")}
            action={gateway ? addAction : connectAction}
          />
        }
        renderItem={({ item: product }) => (
          <ListCard>
            <ListRow
              leading={<ProductThumbnail photoPath={product.photoPath} />}
              title={product.title}
              subtitle={formatRupiah(product.priceIdr)}
              trailing={<StockBadge stock={product.stock} />}
              onPress={() => navigation.navigate("ListingForm", { productId: product.id })}
            />
          </ListCard>
        )}
      />
    </ScreenContainer>
  );
}
