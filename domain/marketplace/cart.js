// A cart is an array of lines, `{ productId, title, qty }`. Price and stock come from the products.
import { groupBy, sumBy } from "../collections.js";
import { DomainError } from "../DomainError.js";

export const MAX_CART_LINE_COUNT = 20;

/** Returns `lines` with `qty` of `product`. An existing line keeps its index. */
export function setLineQuantity(lines, product, qty) {
  const newLine = { productId: product.id, title: product.title, qty };
  if (lines.some(({ productId }) => productId === product.id)) {
    return lines.map((line) => (line.productId === product.id ? newLine : line));
  }
  if (lines.length >= MAX_CART_LINE_COUNT) {
    throw new DomainError("cart/full", `cart already has ${lines.length} lines`, {
      limit: MAX_CART_LINE_COUNT,
    });
  }
  return [...lines, newLine];
}

export function calculateCartTotal(joinedLines) {
  return sumBy(joinedLines, ({ product, qty }) => product.priceIdr * qty);
}

/** Groups `lines` by seller at current prices. `unlistedLines` name products that were deleted. */
export function summarizeCart(lines, products) {
  const joinedLines = lines.map((line) => ({
    ...line,
    product: products.find(({ id }) => id === line.productId),
  }));
  const linesBySeller = groupBy(
    joinedLines.filter(({ product }) => product),
    ({ product }) => product.sellerBusinessId,
  );
  return {
    unlistedLines: joinedLines.filter(({ product }) => !product),
    sellerGroups: [...linesBySeller].map(([sellerBusinessId, sellerLines]) => ({
      sellerBusinessId,
      sellerName: sellerLines[0].product.sellerName,
      lines: sellerLines,
      totalIdr: calculateCartTotal(sellerLines),
      isInStock: sellerLines.every(({ product, qty }) => qty <= product.stock),
    })),
  };
}
