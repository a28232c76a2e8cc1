// A checkout is one payment to one seller. It has a Purchase for each product.
import { z } from "zod";
import { DomainError } from "../DomainError.js";
import { HOUR_MS } from "../duration.js";
import { idSchema, nameSchema, phoneSchema, reasonSchema } from "../fieldSchemas.js";
import { assertRupiah } from "../money.js";
import { calculateCartTotal, MAX_CART_LINE_COUNT } from "./cart.js";
import { MAX_STOCK } from "./product.js";

export const PAYMENT_WINDOW_HOURS = 24;

export const shippingSchema = z.object({
  recipientName: nameSchema,
  phone: phoneSchema,
  address: reasonSchema,
});

export const checkoutIdSchema = z.object({ checkoutId: idSchema });

export const checkoutSchema = z.object({
  saveId: idSchema,
  lines: z
    .array(z.object({ productId: idSchema, qty: z.int().min(1).max(MAX_STOCK) }))
    .min(1)
    .max(MAX_CART_LINE_COUNT)
    .refine((lines) => new Set(lines.map(({ productId }) => productId)).size === lines.length),
  expectedTotalIdr: z.int(),
  shipping: shippingSchema,
});

/** Throws unless `product`, which is null once deleted, can supply `qty`. */
export function assertInStock({ productId, product, qty }) {
  if (!product) {
    throw new DomainError("checkout/unlisted", `productId ${productId} does not exist`);
  }
  const { title, stock } = product;
  if (qty > stock) {
    const code = stock === 0 ? "checkout/sold-out" : "checkout/stock-short";
    throw new DomainError(code, `qty ${qty} exceeds stock ${stock}`, { title, stock });
  }
}

/** Throws unless `lines`, `{ productId, product, qty }`, can be bought for `expectedTotalIdr`. */
export function assertCanCheckOut({ lines, buyerBusinessId, expectedTotalIdr }) {
  for (const { productId, product, qty } of lines) {
    assertInStock({ productId, product, qty });
    if (product.sellerBusinessId === buyerBusinessId) {
      throw new DomainError("checkout/own-product", `productId ${productId} is the buyer's own`);
    }
    if (product.sellerBusinessId !== lines[0].product.sellerBusinessId) {
      throw new DomainError("input/invalid", "lines name more than one sellerBusinessId");
    }
  }
  const totalIdr = calculateCartTotal(lines);
  assertRupiah(totalIdr);
  if (totalIdr !== expectedTotalIdr) {
    throw new DomainError(
      "checkout/price-changed",
      `totalIdr ${totalIdr} differs from expectedTotalIdr ${expectedTotalIdr}`,
      { totalIdr },
    );
  }
}

/** Returns the fields of a pending `checkout` and of its `purchases`. */
export function createCheckoutRecords({
  checkoutId,
  gatewayOrderId,
  buyer,
  seller,
  lines,
  shipping,
  createdAt,
}) {
  const [{ product: firstProduct }] = lines;
  const sharedFields = {
    gatewayOrderId,
    buyerBusinessId: buyer.id,
    sellerBusinessId: seller.id,
    status: "pending",
    flag: null,
    createdAt,
  };
  return {
    checkout: {
      ...sharedFields,
      gateway: firstProduct.gateway,
      buyerName: buyer.name,
      sellerName: seller.name,
      sellerPhone: seller.sellerPhone,
      shipping,
      title: firstProduct.title,
      photoPath: firstProduct.photoPath,
      purchaseCount: lines.length,
      totalIdr: calculateCartTotal(lines),
      paymentPage: null,
      payment: null,
      hasOpenFlag: false,
      gatewayTransactionIds: [],
      awaitsShipment: false,
      shipment: null,
      receivedAt: null,
      expiresAt: new Date(createdAt.getTime() + PAYMENT_WINDOW_HOURS * HOUR_MS),
    },
    purchases: lines.map(({ product, qty }) => ({
      ...sharedFields,
      checkoutId,
      productId: product.id,
      title: product.title,
      photoPath: product.photoPath,
      qty,
      unitPriceIdr: product.priceIdr,
      amountIdr: product.priceIdr * qty,
    })),
  };
}
