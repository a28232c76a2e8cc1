import { z } from "zod";
import { createCountSchema } from "../count.js";
import { DomainError } from "../DomainError.js";
import {
  idSchema,
  nameSchema,
  noteSchema,
  photoSchema,
  positiveRupiahSchema,
} from "../fieldSchemas.js";
import { createTextSearchTokens, parseSearchWords } from "../search.js";

export const MAX_STOCK = 99_999;
export const MAX_LISTING_COUNT = 100;

export const productIdSchema = z.object({ productId: idSchema });

export const productSchema = z.object({
  title: nameSchema,
  description: noteSchema,
  priceIdr: positiveRupiahSchema,
  stock: createCountSchema({ min: 0, max: MAX_STOCK, errorCode: "product/invalid-stock" }),
  photo: z.union([z.object({ path: z.string() }), photoSchema]).nullable(),
});

/** Copies the seller's public details, because no other business can read its document. */
export function createProductFields(business, { title, description, priceIdr, stock, photoPath }) {
  return {
    sellerBusinessId: business.id,
    sellerName: business.name,
    sellerCity: business.city,
    gateway: business.gateway,
    title,
    description,
    priceIdr,
    stock,
    photoPath,
    searchTokens: createTextSearchTokens(title),
  };
}

/** Is equal for titles that differ only in letter case, punctuation, emoji or word order. */
export function toTitleKey(title) {
  return parseSearchWords(title).sort().join(" ");
}

/** Throws when `product` sold since its form showed `expectedStock`, unless `stock` agrees. */
export function assertStockUnchanged(product, { expectedStock, stock }) {
  if (product.stock === expectedStock || product.stock === stock) return;
  throw new DomainError(
    "product/stock-changed",
    `stock ${product.stock} differs from expectedStock ${expectedStock}`,
    { expectedStock, stock: product.stock },
  );
}
