import {
  cancelPurchase,
  connectGateway,
  resumeCheckout,
} from "../../../data/marketplace/checkouts.js";
import { deleteProduct, getSellerContact } from "../../../data/marketplace/products.js";
import { createTestBusiness } from "../../support/business.js";
import { readDocument, seedDocuments } from "../../support/database.js";
import { expectRejection } from "../../support/errors.js";
import {
  addProduct,
  createConnection,
  createSeller,
  listPurchases,
  readOutcome,
  SHIPPING,
  startCheckout,
} from "../../support/marketplace.js";
import {
  setGatewayFault,
  setGatewayStatus,
  submitPaymentPage,
} from "../../support/paymentGateway.js";
import { expectDenied, getAs } from "../../support/rules.js";

let seller;
let buyerBusiness;
let buyer;
let productId;

beforeAll(async () => {
  [seller, buyerBusiness] = await Promise.all([createSeller(), createTestBusiness()]);
  buyer = buyerBusiness.owner;
  productId = await addProduct(seller);
});

afterEach(() => setGatewayFault(seller.serverKey, null));

describe("connectGateway", () => {
  test("no client can read the stored key", async () => {
    const business = await readDocument(seller.path);

    expect(JSON.stringify(business)).not.toContain(seller.serverKey);
    await expectDenied(getAs(seller.owner, `${seller.path}/credentials/midtrans`));
  });

  test.each([
    [{ serverKey: "Mid-server-unknown" }, "gateway/invalid-key"],
    [{ serverKey: "" }, "gateway/key-required"],
    [{ mode: "production" }, "gateway/wrong-mode"],
  ])("rejects %j", async (overrides, code) => {
    await expect(connectGateway(buyer, createConnection(overrides))).rejects.toMatchObject({
      code,
    });
    expect((await readDocument(buyerBusiness.path)).gateway).toBeNull();
  });

  test("a blank key changes the phone and keeps the saved key", async () => {
    await connectGateway(
      seller.owner,
      createConnection({ serverKey: "", sellerPhone: "0812 0000 0888" }),
    );

    expect(await getSellerContact(buyer, productId)).toEqual({ phone: "+6281200000888" });
    expect((await startCheckout(buyer, productId)).paymentUrl).toContain("/snap/");
  });

  test("keeps a working key while a sale is pending", async () => {
    await startCheckout(buyer, productId);

    await expect(connectGateway(seller.owner, createConnection())).rejects.toMatchObject({
      code: "gateway/pending-sales",
    });
  });

  test("replaces a revoked key while a sale is pending", async () => {
    const otherSeller = await createSeller();
    await startCheckout(buyer, await addProduct(otherSeller));
    await setGatewayFault(otherSeller.serverKey, "revoked");

    await expect(connectGateway(otherSeller.owner, createConnection())).resolves.toBeNull();
  });
});

describe("createCheckout", () => {
  test("a retry returns the same page and adds no purchase", async () => {
    const sale = await startCheckout(buyer, productId);

    const retry = await startCheckout(buyer, productId, { saveId: sale.checkoutId });

    expect(retry.paymentUrl).toBe(sale.paymentUrl);
    expect(await listPurchases(sale)).toMatchObject([{ status: "pending", amountIdr: 170000 }]);
  });

  test("a retry with another address is rejected", async () => {
    const { checkoutId } = await startCheckout(buyer, productId);
    const shipping = { ...SHIPPING, address: "Jl. Margonda No. 8" };

    const retry = startCheckout(buyer, productId, { saveId: checkoutId, shipping });

    await expect(retry).rejects.toMatchObject({ code: "save/input-changed" });
  });

  test("rejects a seller who connected in the other mode", async () => {
    const otherSeller = await createTestBusiness({
      gateway: "midtrans",
      gatewayMode: "production",
    });

    await expect(startCheckout(buyer, await addProduct(otherSeller))).rejects.toMatchObject({
      code: "checkout/seller-unavailable",
    });
  });

  test("the purchases of one checkout share a gatewayOrderId", async () => {
    const lines = [productId, await addProduct(seller)].map((id) => ({ productId: id, qty: 1 }));

    const [first, second] = await listPurchases(await startCheckout(buyer, productId, { lines }));

    expect(first.gatewayOrderId).toMatch(/^LP-[0-9A-F]{16}$/);
    expect(second.gatewayOrderId).toBe(first.gatewayOrderId);
  });

  test.each([
    [{ qty: 6 }, "checkout/stock-short"],
    [{ qty: -1 }, "input/invalid"],
    [{ expectedTotalIdr: 2 }, "checkout/price-changed"],
    [{ lines: [{ productId: "deleted", qty: 1 }] }, "checkout/unlisted"],
  ])("rejects %j", async (overrides, code) => {
    await expect(startCheckout(buyer, productId, overrides)).rejects.toMatchObject({ code });
  });

  test("rejects a cashier", async () => {
    const cashier = await buyerBusiness.addStaff("cashier");

    await expect(startCheckout(cashier, productId)).rejects.toMatchObject({ code: "access/role" });
  });

  test("does not return another buyer's payment page", async () => {
    const { checkoutId } = await startCheckout(buyer, productId);

    await expect(
      startCheckout(seller.owner, productId, { saveId: checkoutId }),
    ).rejects.toMatchObject({
      code: "access/denied",
    });
  });

  test("a purchase made during a gateway outage can be paid afterwards", async () => {
    await setGatewayFault(seller.serverKey, "unavailable");
    const sale = await startCheckout(buyer, await addProduct(seller));
    await setGatewayFault(seller.serverKey, null);

    await submitPaymentPage((await resumeCheckout(buyer, sale.checkoutId)).paymentUrl);

    expect(sale.paymentUrl).toBeUndefined();
    expect(await readOutcome(sale)).toEqual({ status: "paid", flag: null, stock: 3 });
  });
});

describe("resumeCheckout", () => {
  test.each([
    [0, "checkout/sold-out"],
    [1, "checkout/stock-short"],
  ])("opens no page for 2 units at stock %i", async (stock, code) => {
    const sale = await startCheckout(buyer, await addProduct(seller));
    await seedDocuments({ [`products/${sale.productId}`]: { stock } });

    await expectRejection(resumeCheckout(buyer, sale.checkoutId), code);
  });

  test("opens no page for a deleted product", async () => {
    const sale = await startCheckout(buyer, await addProduct(seller));
    await deleteProduct(seller.owner, sale.productId);

    await expectRejection(resumeCheckout(buyer, sale.checkoutId), "checkout/unlisted");
  });

  test("a revoked key stops the seller's sales until another is connected", async () => {
    const otherSeller = await createSeller();
    const sale = await startCheckout(buyer, await addProduct(otherSeller));
    await setGatewayFault(otherSeller.serverKey, "revoked");

    await expectRejection(resumeCheckout(buyer, sale.checkoutId), "gateway/key-rejected");
    await expectRejection(startCheckout(buyer, sale.productId), "checkout/seller-unavailable");
    await connectGateway(otherSeller.owner, createConnection());

    expect((await startCheckout(buyer, sale.productId)).paymentUrl).toContain("/snap/");
  });
});

describe("cancelPurchase", () => {
  test("fails a purchase that has no gateway transaction, and closes its page", async () => {
    const sale = await startCheckout(buyer, productId);

    await cancelPurchase(buyer, sale.checkoutId);

    expect(await submitPaymentPage(sale.paymentUrl)).toBe(410);
    expect(await readOutcome(sale)).toEqual({ status: "failed", flag: null, stock: 5 });
  });

  test.each(["pending", "deny"])("fails a purchase with the gateway status %s", async (status) => {
    const sale = await startCheckout(buyer, productId);
    await setGatewayStatus(sale.paymentUrl, status);

    await cancelPurchase(buyer, sale.checkoutId);

    expect(await readOutcome(sale)).toEqual({ status: "failed", flag: null, stock: 5 });
  });

  test("records a payment that settled first", async () => {
    const sale = await startCheckout(buyer, await addProduct(seller));
    await setGatewayStatus(sale.paymentUrl, "settlement");

    await expect(cancelPurchase(buyer, sale.checkoutId)).rejects.toMatchObject({
      code: "checkout/already-paid",
    });
    expect(await readOutcome(sale)).toEqual({ status: "paid", flag: null, stock: 3 });
  });

  test("leaves the purchase pending when the gateway is unavailable", async () => {
    const sale = await startCheckout(buyer, productId);
    await setGatewayFault(seller.serverKey, "unavailable");

    await expect(cancelPurchase(buyer, sale.checkoutId)).rejects.toMatchObject({
      code: "gateway/unavailable",
    });
    expect(await readOutcome(sale)).toEqual({ status: "pending", flag: null, stock: 5 });
  });

  test("rejects the seller", async () => {
    const { checkoutId } = await startCheckout(buyer, productId);

    await expect(cancelPurchase(seller.owner, checkoutId)).rejects.toMatchObject({
      code: "access/denied",
    });
  });
});
