import {
  getProductReference,
  queryOwnProducts,
  queryProducts,
} from "../../data/marketplace/products.js";
import { toSearchToken } from "../../domain/search.js";
import { useDebouncedValue } from "../useDebouncedValue.js";
import { useLiveDocument, usePaginatedQuery } from "../useLiveData.js";

/** Blank `text` gives the newest products. */
export function useProductSearch(text) {
  const searchToken = toSearchToken(useDebouncedValue(text));
  return usePaginatedQuery("products", queryProducts, { searchToken });
}

export function useOwnProducts() {
  return usePaginatedQuery("ownProducts", queryOwnProducts);
}

export function useProduct(productId) {
  return useLiveDocument("product", getProductReference, productId);
}
