import {
  getProductReference,
  queryOwnProducts,
  queryProducts,
} from "../../data/marketplace/products.js";
import { useLiveDocument, usePaginatedQuery } from "../useLiveData.js";
import { useSearchQuery } from "../useSearchQuery.js";

/** Blank `text` gives the newest products. */
export function useProductSearch(text) {
  return useSearchQuery("products", queryProducts, text, (searchToken) => ({ searchToken }));
}

export function useOwnProducts() {
  return usePaginatedQuery("ownProducts", queryOwnProducts);
}

export function useProduct(productId) {
  return useLiveDocument("product", getProductReference, productId);
}
