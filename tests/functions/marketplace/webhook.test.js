import {
  cancelPurchase,
  refreshCheckout,
  setCheckoutFlagResolved,
} from "../../../data/marketplace/checkouts.js";
import { deleteProduct, saveProduct } from "../../../data/marketplace/products.js";
import { createTestBusiness } from "../../support/business.js";
import { readDocument } from "../../support/database.js";
import {
  addProduct,
  createSeller,
  DETERGENT,
  listPurchases,
  readOutcome,
  startCheckout,
} from "../../support/marketplace.js";
import {
  postNotification,
  setGatewayFault,
  setGatewayStatus,
  submitPaymentPage,
} from "../../support/paymentGateway.js";

let seller;
let buyer;
// 2 units of a product with stock 5.
let sale;

beforeAll(async () => {
  seller = await createSeller();
  buyer = (await createTestBusiness()).owner;
});

beforeEach(async () => {
  await setGatewayFault(seller.serverKey, null);
  sale = await startCheckout(buyer, await addProduct(seller));
});

async function notifyStatus(status, options) {
  return postNotification(await setGatewayStatus(sale.paymentUrl, status, options));
}

function readCheckout() {
  return readDocument(`checkouts/${sale.checkoutId}`);
}

test.each([
  ["a wrong signature", { signature_key: "0".repeat(128) }, 401],
  ["a changed amount", { gross_amount: "1.00" }, 401],
  ["an unknown order", { order_id: "LP-UNKNOWN" }, 404],
])("rejects a notification with %s", async (_, overrides, expectedStatus) => {
  const notification = await setGatewayStatus(sale.paymentUrl, "settlement");

  expect(await postNotification({ ...notification, ...overrides })).toBe(expectedStatus);
  expect(await readOutcome(sale)).toEqual({ status: "pending", flag: null, stock: 5 });
});

test("rejects a notification with only an order_id", async () => {
  const notification = await setGatewayStatus(sale.paymentUrl, "settlement");

  expect(await postNotification({ order_id: notification.order_id })).toBe(400);
  expect(await readOutcome(sale)).toEqual({ status: "pending", flag: null, stock: 5 });
});

test("ignores an edited transaction_status, which the signature does not cover", async () => {
  const notification = await setGatewayStatus(sale.paymentUrl, "pending");

  await postNotification({ ...notification, transaction_status: "settlement" });

  expect(await readOutcome(sale)).toEqual({ status: "pending", flag: null, stock: 5 });
});

test("decrements stock once for concurrent and repeated notifications", async () => {
  const notification = await setGatewayStatus(sale.paymentUrl, "settlement");

  await Promise.all([postNotification(notification), postNotification(notification)]);
  await postNotification(notification);

  expect(await readOutcome(sale)).toEqual({ status: "paid", flag: null, stock: 3 });
});

test("stays paid when earlier notifications arrive after the settlement", async () => {
  const denial = await setGatewayStatus(sale.paymentUrl, "deny");
  const pending = await setGatewayStatus(sale.paymentUrl, "pending");
  await notifyStatus("settlement");

  await postNotification(pending);
  await postNotification(denial);

  expect(await readOutcome(sale)).toEqual({ status: "paid", flag: null, stock: 3 });
});

test("accepts a settlement after a denied attempt as an ordinary payment", async () => {
  await submitPaymentPage(sale.paymentUrl, "deny");
  await submitPaymentPage(sale.paymentUrl, "settlement");

  expect(await readOutcome(sale)).toEqual({ status: "paid", flag: null, stock: 3 });
});

test("records and flags a payment of the wrong amount without marking it paid", async () => {
  await notifyStatus("settlement", { grossAmount: 1000 });

  expect(await readOutcome(sale)).toEqual({ status: "failed", flag: "wrong_amount", stock: 5 });
  expect(await readCheckout()).toMatchObject({ hasOpenFlag: true, payment: { amountIdr: 1000 } });
});

test.each([
  ["cancel", "failed"],
  ["expire", "expired"],
])("the gateway status %s sets the purchase to %s", async (gatewayStatus, status) => {
  await setGatewayStatus(sale.paymentUrl, "pending");

  await notifyStatus(gatewayStatus);

  expect(await readOutcome(sale)).toEqual({ status, flag: null, stock: 5 });
});

test("flags a payment that arrives after cancellation", async () => {
  await cancelPurchase(buyer, sale.checkoutId);

  await notifyStatus("settlement");

  expect(await readOutcome(sale)).toEqual({ status: "paid", flag: "late_payment", stock: 5 });
});

test("flags a reversal after payment", async () => {
  await notifyStatus("settlement");

  await notifyStatus("chargeback");

  expect(await readOutcome(sale)).toEqual({ status: "paid", flag: "reversed", stock: 3 });
});

test("two buyers of the last unit are both recorded, and one is flagged", async () => {
  const productId = await addProduct(seller, { stock: 1 });
  const secondBuyer = (await createTestBusiness()).owner;
  const sales = [
    await startCheckout(buyer, productId, { qty: 1 }),
    await startCheckout(secondBuyer, productId, { qty: 1 }),
  ];

  await Promise.all(sales.map(({ paymentUrl }) => submitPaymentPage(paymentUrl)));

  expect(await Promise.all(sales.map(readOutcome))).toEqual(
    expect.arrayContaining([
      { status: "paid", flag: null, stock: 0 },
      { status: "paid", flag: "stock_short", stock: 0 },
    ]),
  );
});

test("flags only the purchase whose listing was deleted during payment", async () => {
  const deletedProductId = await addProduct(seller);
  const lines = [sale.productId, deletedProductId].map((productId) => ({ productId, qty: 1 }));
  const twoLineSale = await startCheckout(buyer, sale.productId, { lines });
  await deleteProduct(seller.owner, deletedProductId);

  await submitPaymentPage(twoLineSale.paymentUrl);

  expect(await readOutcome(twoLineSale)).toEqual({ status: "paid", flag: null, stock: 4 });
  expect(await readOutcome({ ...twoLineSale, productId: deletedProductId })).toEqual({
    status: "paid",
    flag: "unlisted",
  });
});

test("keeps the checkout's price when the listing is repriced during payment", async () => {
  await saveProduct(seller.owner, { ...DETERGENT, productId: sale.productId, priceIdr: 99000 });

  await submitPaymentPage(sale.paymentUrl);

  expect(await listPurchases(sale)).toMatchObject([
    { status: "paid", flag: null, amountIdr: 170000 },
  ]);
});

test("asks for a retry when the status API is unavailable", async () => {
  await setGatewayFault(seller.serverKey, "unavailable");

  expect(await notifyStatus("settlement")).toBe(503);
  expect(await readOutcome(sale)).toEqual({ status: "pending", flag: null, stock: 5 });
});

test("a refresh records a payment whose notification was lost", async () => {
  await setGatewayStatus(sale.paymentUrl, "settlement");

  await refreshCheckout(buyer, sale.checkoutId);

  expect(await readOutcome(sale)).toEqual({ status: "paid", flag: null, stock: 3 });
});

function resolveReversal(client) {
  const { checkoutId } = sale;
  return setCheckoutFlagResolved(client, {
    checkoutId,
    isResolved: true,
    expectedFlag: "reversed",
  });
}

test("a flag that the seller resolved stays resolved when its notification repeats", async () => {
  await notifyStatus("settlement");
  const refund = await setGatewayStatus(sale.paymentUrl, "refund");
  await postNotification(refund);

  await resolveReversal(seller.owner);
  await postNotification(refund);

  expect(await readCheckout()).toMatchObject({ flag: "reversed", hasOpenFlag: false });
});

test("the buyer cannot resolve a flag", async () => {
  await expect(resolveReversal(buyer)).rejects.toMatchObject({
    code: "access/denied",
  });
});
