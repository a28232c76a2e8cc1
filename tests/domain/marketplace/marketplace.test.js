import { parseInput } from "../../../domain/fieldSchemas.js";
import { setLineQuantity, summarizeCart } from "../../../domain/marketplace/cart.js";
import {
  assertCanCheckOut,
  checkoutSchema,
  createCheckoutRecords,
} from "../../../domain/marketplace/checkout.js";
import { getCheckoutTransition } from "../../../domain/marketplace/checkoutStatus.js";
import { gatewayConnectionSchema } from "../../../domain/marketplace/gateway.js";
import { productSchema } from "../../../domain/marketplace/product.js";
import { getErrorCode } from "../../support/errors.js";

const SOAP = { id: "soap", title: "Sabun", sellerBusinessId: "a", priceIdr: 85000, stock: 5 };
const HANGER = { id: "hanger", title: "Hanger", sellerBusinessId: "b", priceIdr: 1500, stock: 2 };

describe("typed input", () => {
  test.each([
    ["0", 0],
    [" 12 ", 12],
    ["1.200", 1200],
    ["40 pcs", 40],
  ])("stock %j is %i", (text, expected) => {
    expect(parseInput(productSchema.shape.stock, text)).toBe(expected);
  });

  test.each(["-1", "2,5", "2.5", "100000", "banyak"])("stock %j is rejected", (text) => {
    expect(getErrorCode(() => parseInput(productSchema.shape.stock, text))).toBe(
      "product/invalid-stock",
    );
  });

  test("a pasted server key loses its whitespace", () => {
    const { serverKey } = gatewayConnectionSchema.shape;

    expect(parseInput(serverKey, " \u200BMid-server-Ab_1 2\n")).toBe("Mid-server-Ab_12");
  });

  test("a client key is rejected with its own cause", () => {
    const { serverKey } = gatewayConnectionSchema.shape;

    expect(getErrorCode(() => parseInput(serverKey, "SB-Mid-client-abc"))).toBe(
      "gateway/client-key",
    );
  });
});

describe("cart", () => {
  const lines = setLineQuantity(setLineQuantity([], SOAP, 2), HANGER, 3);

  test("a changed quantity keeps the line's index", () => {
    expect(setLineQuantity(lines, SOAP, 4).map(({ qty }) => qty)).toEqual([4, 3]);
  });

  test("a 21st product is rejected", () => {
    const fullCart = Array.from({ length: 20 }, (_, index) => ({ productId: `product-${index}` }));

    expect(getErrorCode(() => setLineQuantity(fullCart, SOAP, 1))).toBe("cart/full");
  });

  test("each seller has their own total and stock check", () => {
    expect(summarizeCart(lines, [SOAP, HANGER]).sellerGroups).toMatchObject([
      { sellerBusinessId: "a", totalIdr: 170000, isInStock: true },
      { sellerBusinessId: "b", totalIdr: 4500, isInStock: false },
    ]);
  });

  test("a deleted product keeps its title and joins no seller", () => {
    expect(summarizeCart(lines, [SOAP])).toMatchObject({
      sellerGroups: [{ totalIdr: 170000 }],
      unlistedLines: [{ title: "Hanger" }],
    });
  });
});

describe("checkout", () => {
  test.each([
    ["the buyer's own product", "a", [SOAP], "checkout/own-product"],
    ["products of two sellers", "c", [SOAP, HANGER], "input/invalid"],
    ["a total above the limit", "c", [{ ...SOAP, priceIdr: 600_000_000 }], "rupiah/too-large"],
  ])("rejects %s", (_, buyerBusinessId, products, code) => {
    const lines = products.map((product) => ({ product, qty: 2 }));

    expect(getErrorCode(() => assertCanCheckOut({ lines, buyerBusinessId }))).toBe(code);
  });

  test("rejects a product that appears on two lines", () => {
    const line = { productId: "soap", qty: 5 };

    expect(getErrorCode(() => parseInput(checkoutSchema.shape.lines, [line, line]))).toBe(
      "input/invalid",
    );
  });

  test("expires 24 hours after its creation", () => {
    const { checkout } = createCheckoutRecords({
      buyer: {},
      seller: {},
      lines: [{ product: SOAP, qty: 1 }],
      createdAt: new Date("2027-01-08T07:20:00Z"),
    });

    expect(checkout.expiresAt).toEqual(new Date("2027-01-09T07:20:00Z"));
  });
});

describe("getCheckoutTransition", () => {
  const pending = { status: "pending", totalIdr: 170000, flag: null, payment: null };
  const paid = { ...pending, status: "paid", payment: { transactionId: "second" } };

  test.each(["none", "pending", "denied"])("the state %s keeps a checkout pending", (state) => {
    expect(getCheckoutTransition(pending, { state })).toBeNull();
  });

  test.each(["denied", "cancelled", "refunded"])("the state %s reverses a payment", (state) => {
    expect(getCheckoutTransition(paid, { state, transactionId: "second" })).toEqual({
      status: "paid",
      flag: "reversed",
    });
  });

  test("a stale denial of an earlier attempt is no reversal", () => {
    expect(getCheckoutTransition(paid, { state: "denied", transactionId: "first" })).toBeNull();
  });

  test("a new payment after a reversal is recorded and flagged", () => {
    const payment = { transactionId: "third", amountIdr: 170000 };

    expect(
      getCheckoutTransition({ ...paid, flag: "reversed" }, { state: "paid", ...payment }),
    ).toEqual({
      status: "paid",
      flag: "late_payment",
      payment,
    });
  });

  test("a refund whose settlement was never reported records the payment", () => {
    const payment = { transactionId: "first", amountIdr: 170000 };

    expect(getCheckoutTransition(pending, { state: "refunded", ...payment })).toEqual({
      status: "paid",
      flag: "reversed",
      payment,
    });
  });

  test("a failed checkout does not become expired", () => {
    expect(
      getCheckoutTransition({ ...pending, status: "failed" }, { state: "expired" }),
    ).toBeNull();
  });
});
