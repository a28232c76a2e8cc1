import { createCheckout } from "../../../functions/src/marketplace/createCheckout.js";
import { expirePurchases } from "../../../functions/src/marketplace/expirePurchases.js";
import { createTestBusiness } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import { seedDocuments } from "../../support/database.js";
import {
  addProduct,
  createSeller,
  readOutcome,
  SHIPPING,
  startCheckout,
} from "../../support/marketplace.js";
import {
  postNotification,
  setGatewayFault,
  setGatewayStatus,
} from "../../support/paymentGateway.js";

jest.mock("firebase-functions/logger");

let seller;
let buyer;
let sale;

beforeAll(async () => {
  buyer = (await createTestBusiness()).owner;
});

beforeEach(async () => {
  seller = await createSeller();
  sale = await startCheckout(buyer, await addProduct(seller));
});

afterEach(() => jest.restoreAllMocks());

async function runExpiryAfterDeadline() {
  await seedDocuments({ [`checkouts/${sale.checkoutId}`]: { expiresAt: new Date(0) } });
  await expirePurchases.run();
}

describe("expirePurchases", () => {
  test("leaves a purchase pending before its deadline", async () => {
    await expirePurchases.run();

    expect(await readOutcome(sale)).toEqual({ status: "pending", flag: null, stock: 5 });
  });

  test("expires a purchase whose payment page was never used", async () => {
    await runExpiryAfterDeadline();

    expect(await readOutcome(sale)).toEqual({ status: "expired", flag: null, stock: 5 });
  });

  test.each([
    ["pending", { status: "expired", flag: null, stock: 5 }],
    ["settlement", { status: "paid", flag: null, stock: 3 }],
  ])("the gateway status %s gives %j", async (gatewayStatus, expected) => {
    await setGatewayStatus(sale.paymentUrl, gatewayStatus);

    await runExpiryAfterDeadline();

    expect(await readOutcome(sale)).toEqual(expected);
  });

  test.each([
    ["unavailable", { status: "pending", flag: null, stock: 5 }],
    ["revoked", { status: "expired", flag: "unverified", stock: 5 }],
  ])("the gateway fault %s gives %j", async (fault, expected) => {
    await setGatewayFault(seller.serverKey, fault);

    await runExpiryAfterDeadline();

    expect(await readOutcome(sale)).toEqual(expected);
  });

  test("a webhook after expiry records the payment and flags it", async () => {
    await runExpiryAfterDeadline();

    await postNotification(await setGatewayStatus(sale.paymentUrl, "settlement"));

    expect(await readOutcome(sale)).toEqual({ status: "paid", flag: "late_payment", stock: 5 });
  });
});

test("a gateway timeout leaves a new purchase pending", async () => {
  jest.replaceProperty(process, "env", { ...process.env, MIDTRANS_TIMEOUT_MS: "50" });
  await setGatewayFault(seller.serverKey, "unresponsive");
  const checkoutId = createId();
  const lines = [{ productId: sale.productId, qty: 1 }];

  const result = await createCheckout(
    { uid: buyer.userId, token: {} },
    { saveId: checkoutId, lines, expectedTotalIdr: 85000, shipping: SHIPPING },
  );

  expect(result).toMatchObject({ pageError: { code: "gateway/unavailable" } });
  expect(await readOutcome({ ...sale, checkoutId })).toMatchObject({ status: "pending" });
});
