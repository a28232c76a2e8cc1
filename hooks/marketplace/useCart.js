import { useEffect, useState } from "react";
import { queryProductsById } from "../../data/marketplace/products.js";
import { setLineQuantity, summarizeCart } from "../../domain/marketplace/cart.js";
import { usePendingSaves } from "../saves/usePendingSaves.js";
import { useClient } from "../useClient.js";
import { useLiveQuery } from "../useLiveData.js";
import { updateCart, useCartStore } from "./useCartStore.js";

function removeLines(userId, removedLines) {
  const productIds = removedLines.map(({ productId }) => productId);
  updateCart(userId, (savedLines) =>
    savedLines.filter(({ productId }) => !productIds.includes(productId)),
  );
}

export function useCart() {
  const { userId } = useClient();
  const lines = useCartStore((state) => state.linesByUserId[userId]) ?? [];

  function setQuantity(product, qty) {
    updateCart(userId, (savedLines) => setLineQuantity(savedLines, product, qty));
  }

  return { lines, setQuantity, removeLines: (removedLines) => removeLines(userId, removedLines) };
}

/** Removes from the cart the lines of a checkout that turned out to be stored. */
export function useRecoveredCheckouts() {
  const { userId } = useClient();
  const storedCheckout = usePendingSaves().find(
    ({ operation, status }) => operation === "createCheckout" && status === "stored",
  );

  useEffect(() => {
    if (storedCheckout) removeLines(userId, storedCheckout.input.lines);
  }, [userId, storedCheckout]);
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
