import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import EmptyState from "../../components/EmptyState.js";
import NoMatchState from "../../components/NoMatchState.js";
import PaginatedList from "../../components/PaginatedList.js";
import Row from "../../components/Row.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SearchField from "../../components/SearchField.js";
import { splitIntoChunks } from "../../domain/collections.js";
import { useProductSearch } from "../../hooks/marketplace/useProducts.js";
import CartButton from "./cart/CartButton.js";
import MarketplaceShortcuts from "./MarketplaceShortcuts.js";
import ProductCard from "./ProductCard.js";

function ProductGridRow({ products: [leftProduct, rightProduct] }) {
  return (
    <Row align="stretch" gap={10}>
      <View style={styles.cell}>
        <ProductCard product={leftProduct} />
      </View>
      <View style={styles.cell}>{rightProduct && <ProductCard product={rightProduct} />}</View>
    </Row>
  );
}

export default function MarketplaceScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const products = useProductSearch(searchText);
  const isSearching = searchText.trim() !== "";

  return (
    <ScreenContainer
      title={t("marketplace.title")}
      isScrollable={false}
      headerActions={<CartButton />}
      toolbar={
        <SearchField
          placeholder={t("marketplace.search")}
          value={searchText}
          onChange={setSearchText}
        />
      }
    >
      <PaginatedList
        result={products}
        data={splitIntoChunks(products.data ?? [], 2)}
        keyExtractor={([leftProduct]) => leftProduct.id}
        header={!isSearching && <MarketplaceShortcuts />}
        skeletonHeights={[240, 240]}
        emptyState={
          isSearching ? (
            <NoMatchState />
          ) : (
            <EmptyState
              illustration="store"
              title={t("marketplace.emptyTitle")}
              hint={t("marketplace.emptyHint")}
              action={{
                label: t("listings.add"),
                onPress: () => navigation.navigate("ListingList"),
              }}
            />
          )
        }
        renderItem={({ item }) => <ProductGridRow products={item} />}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
});
