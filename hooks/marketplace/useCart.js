import { useState } from "react";
import { queryProductsById } from "../../data/marketplace/products.js";
import { setLineQuantity, summarizeCart } from "../../domain/marketplace/cart.js";
import { useClient } from "../useClient.js";
import { useLiveQuery } from "../useLiveData.js";
import { updateCart, useCartStore } from "./useCartStore.js";

export function useCart() {
  const { userId } = useClient();
  const lines = useCartStore((state) => state.linesByUserId[userId]) ?? [];

  function setQuantity(product, qty) {
    updateCart(userId, (savedLines) => setLineQuantity(savedLines, product, qty));
  }

  function removeLines(removedLines) {
    const productIds = removedLines.map(({ productId }) => productId);
    updateCart(userId, (savedLines) =>
      savedLines.filter(({ productId }) => !productIds.includes(productId)),
    );
  }

  return { lines, setQuantity, removeLines };
}

/** `data` is the summary of `lines` at live prices. `lines` must gain no product after mounting. */
export function useCartSummary(lines) {
  // A fixed query does not reload when a line is removed.
  const [productIds] = useState(() => lines.map(({ productId }) => productId));
  const products = useLiveQuery(
    "cartProducts",
    queryProductsById,
    productIds.length > 0 ? productIds : null,
  );
  return { ...products, data: products.data && summarizeCart(lines, products.data) };
}
