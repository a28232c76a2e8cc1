import { weighOrder } from "../../../data/orders/commands.js";
import { advanceOrder } from "../../../data/orders/orderUpdates.js";
import { createStamp } from "../../../data/stamps.js";
import { createTradingBusiness } from "../../support/corrections.js";
import { addUnweighedOrder } from "../../support/deliveries.js";
import { expectRejection } from "../../support/errors.js";
import { PrepaidShop } from "../../support/prepaid.js";
import { expectDenied, updateAs } from "../../support/rules.js";
import { addPayment, createOrderInput } from "../../support/trading.js";

let business;
let cashier;
let orderId;

beforeEach(async () => {
  business = await createTradingBusiness();
  ({ cashier } = business);
  orderId = await addUnweighedOrder(cashier, {
    customerId: business.customerId,
    deliveryFeeIdr: 5000,
  });
});

function createWeighingInput(fields) {
  return createOrderInput({ orderId, customerId: business.customerId, ...fields });
}

describe("an unweighed order", () => {
  test("has no total, even with a delivery fee", async () => {
    expect(await business.readOrder(orderId)).toMatchObject({
      isUnweighed: true,
      lines: [],
      deliveryFeeIdr: 5000,
      totalIdr: 0,
      balanceIdr: 0,
    });
  });

  test("takes no payment", async () => {
    await expectRejection(
      addPayment(cashier, { orderId, sessionId: business.sessionId }),
      "payment/no-balance",
    );
  });

  test("does not advance", async () => {
    await expectRejection(
      advanceOrder(cashier, { orderId, expectedStatus: "received" }),
      "order/unweighed",
    );
  });

  test("is denied an advance by the rules", async () => {
    const stamp = createStamp(cashier);

    await expectDenied(
      updateAs(cashier, `${business.path}/orders/${orderId}`, {
        status: "ready",
        "timeline.ready": stamp,
        "workCredits.packing": { ...stamp, branchId: "tebet" },
      }),
    );
  });

  test("is not edited", async () => {
    await expectRejection(business.editWeight(cashier, orderId, 4), "order/unweighed");
  });

  test("is not weighed after its cancellation", async () => {
    await business.cancelOrder(orderId);

    await expectRejection(weighOrder(cashier, createWeighingInput()), "order/cancelled");
  });
});

test("a weighing rounds, takes payment and earns points at today's terms, without a correction", async () => {
  await business.seed("", { rounding: { stepIdr: 1000, mode: "down" }, pointsPerIdr: 0.001 });
  const input = createWeighingInput({
    deliveryFeeIdr: 5000,
    expectedTotalIdr: 29000,
    sessionId: business.sessionId,
    tenders: [{ method: "cash", tenderedIdr: 50000 }],
  });

  expect(await weighOrder(cashier, input)).toMatchObject({ code: "TBT-0001", changeIdr: 21000 });

  expect(await business.readOrder(orderId)).toMatchObject({
    isUnweighed: false,
    paidIdr: 29000,
    lastCorrectionId: null,
  });
  expect(await business.readCustomer()).toMatchObject({
    points: 29,
    orderCount: 1,
    totalSpendIdr: 29000,
    lastServiceId: "kiloan",
  });
});

test("a weighing uses the customer's package", async () => {
  const shop = await PrepaidShop.create();
  const { customerId } = shop;
  const { entryId: customerPackageId } = await shop.sellNewPackage();
  const input = createOrderInput({
    orderId: await addUnweighedOrder(shop.business.owner, { customerId }),
    customerId,
    expectedTotalIdr: 0,
    expectedPackageUses: [{ customerPackageId, qty: 3.5 }],
  });

  await weighOrder(shop.business.owner, input);

  expect(await shop.readRemainingQuantities()).toEqual([46.5]);
});

test("a repeated weighing returns its result, and a second one is rejected", async () => {
  const input = createWeighingInput();
  await weighOrder(cashier, input);

  expect(await weighOrder(cashier, input)).toMatchObject({ totalIdr: 24500 });
  await expectRejection(weighOrder(cashier, createWeighingInput()), "order/already-weighed");
});
