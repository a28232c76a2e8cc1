import { cancelOrder } from "../../../data/orders/commands.js";
import { createTradingBusiness, runCorrection } from "../../support/corrections.js";
import { expectRejection } from "../../support/errors.js";
import { addPayment, advanceToStatus } from "../../support/trading.js";

let business;

beforeEach(async () => {
  business = await createTradingBusiness();
});

test("returns redeemed points and reverses earned points", async () => {
  await business.seed(`customers/${business.customerId}`, { points: 1000 });

  await business.cancelOrder(await business.addPaidOrder({ pointsRedeemed: 500 }));

  expect((await business.readCustomer()).points).toBe(1000);
});

test("takes the order out of the customer's totals", async () => {
  await business.cancelOrder(await business.addUnpaidOrder());

  expect(await business.readCustomer()).toMatchObject({
    balanceIdr: 0,
    orderCount: 0,
    totalSpendIdr: 0,
  });
});

test("denies a cashier", async () => {
  const orderId = await business.addPaidOrder();

  await expectRejection(runCorrection(cancelOrder, business.cashier, { orderId }), "access/role");
});

test("rejects a ready order", async () => {
  const orderId = await business.addPaidOrder();
  await advanceToStatus(business.cashier, orderId, "ready");

  await expectRejection(business.cancelOrder(orderId), "order/not-cancellable");
});

test("rejects an order that was paid after its sheet opened", async () => {
  const orderId = await business.addUnpaidOrder();
  await addPayment(business.cashier, { orderId, sessionId: business.sessionId });

  await expectRejection(
    runCorrection(cancelOrder, business.owner, { orderId, expectedRevision: 1 }),
    "order/revision-changed",
  );
});
