import { cancelPurchase, refreshCheckout } from "../../../data/marketplace/checkouts.js";
import { createTestBusiness } from "../../support/business.js";
import { expectRejection } from "../../support/errors.js";
import { addProduct, createSeller, readOutcome, startCheckout } from "../../support/marketplace.js";
import {
  postNotification,
  setGatewayFault,
  setGatewayStatus,
  submitPaymentPage,
} from "../../support/paymentGateway.js";

const DANA = { paymentType: "dana" };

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

test("records a payment that answers only to its transaction_id", async () => {
  await postNotification(await setGatewayStatus(sale.paymentUrl, "settlement", DANA));

  expect(await readOutcome(sale)).toEqual({ status: "paid", flag: null, stock: 3 });
});

test("a refresh queries the transaction_id of an earlier notification", async () => {
  await postNotification(await setGatewayStatus(sale.paymentUrl, "pending", DANA));
  await setGatewayStatus(sale.paymentUrl, "settlement");

  expect(await refreshCheckout(buyer, sale.checkoutId)).toEqual({ status: "paid" });
});

test("ignores the transaction_id of another checkout with the same amount", async () => {
  const paidSale = await startCheckout(buyer, await addProduct(seller));
  const { transaction_id } = await setGatewayStatus(paidSale.paymentUrl, "settlement", DANA);
  const notification = await setGatewayStatus(sale.paymentUrl, "pending", DANA);

  await postNotification({ ...notification, transaction_id });

  expect(await readOutcome(sale)).toEqual({ status: "pending", flag: null, stock: 5 });
});

test("cancels a payment that answers only to its transaction_id", async () => {
  await postNotification(await setGatewayStatus(sale.paymentUrl, "pending", DANA));

  await cancelPurchase(buyer, sale.checkoutId);

  expect(await submitPaymentPage(sale.paymentUrl)).toBe(410);
});

test("a card payment is authenticated with 3-D Secure", async () => {
  expect(await setGatewayStatus(sale.paymentUrl, "capture")).toMatchObject({ eci: "05" });
});

test.each([
  ["transaction-end-error", "pending"],
  ["token-cancel-error", "deny"],
])("the fault %s leaves a purchase with gateway status %s pending", async (fault, status) => {
  await setGatewayStatus(sale.paymentUrl, status);
  await setGatewayFault(seller.serverKey, fault);

  await expectRejection(cancelPurchase(buyer, sale.checkoutId), "gateway/unavailable");
  expect(await readOutcome(sale)).toEqual({ status: "pending", flag: null, stock: 5 });
});

test("a purchase stays pending while a transaction that was never notified keeps its page open", async () => {
  await setGatewayStatus(sale.paymentUrl, "pending", DANA);

  await expectRejection(cancelPurchase(buyer, sale.checkoutId), "checkout/cancel-rejected");
});
