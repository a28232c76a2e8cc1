import { useEffect } from "react";
import { queryHiddenSellers } from "../../data/marketplace/hiddenSellers.js";
import {
  getProductReference,
  queryOwnProducts,
  queryProducts,
} from "../../data/marketplace/products.js";
import { useLiveDocument, useLiveQuery, usePaginatedQuery } from "../useLiveData.js";
import { useSearchQuery } from "../useSearchQuery.js";

// Fewer products do not fill the screen, so scrolling would not load the next page.
const MIN_VISIBLE_PRODUCT_COUNT = 8;

export function useHiddenSellers() {
  return useLiveQuery("hiddenSellers", queryHiddenSellers);
}

/** Omits the products of hidden sellers. Blank `text` gives the newest products. */
export function useProductSearch(text) {
  const hiddenSellers = useHiddenSellers();
  const products = useSearchQuery("products", queryProducts, text, (searchToken) => ({
    searchToken,
  }));
  const { data: records, hasMore, loadMore } = products;
  const hiddenIds = new Set(hiddenSellers.data?.map(({ id }) => id));
  const data = records?.filter(({ sellerBusinessId }) => !hiddenIds.has(sellerBusinessId));
  const needsMore = Boolean(hasMore && loadMore) && data.length < MIN_VISIBLE_PRODUCT_COUNT;

  useEffect(() => {
    if (needsMore) loadMore();
  }, [needsMore, records, loadMore]);

  if (!hiddenSellers.data) return hiddenSellers;
  if (needsMore && data.length === 0) return { ...products, data: undefined, isLoading: true };
  return { ...products, data };
}

export function useOwnProducts() {
  return usePaginatedQuery("ownProducts", queryOwnProducts);
}

export function useProduct(productId) {
  return useLiveDocument("product", getProductReference, productId);
}
