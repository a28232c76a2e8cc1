import { changeOrderCustomer } from "../../../data/orders/commands.js";
import { createTradingBusiness, runCorrection } from "../../support/corrections.js";
import { expectRejection } from "../../support/errors.js";
import { addCustomer } from "../../support/trading.js";

let business;
let budiId;

beforeEach(async () => {
  business = await createTradingBusiness();
  budiId = await addCustomer(business.owner, { name: "Budi", phone: "081200000041" });
  await business.seed(`customers/${business.customerId}`, { points: 1000 });
});

function moveToBudi(orderId, client = business.owner) {
  const input = { orderId, customerId: budiId, expectedRevision: 1 };
  return runCorrection(changeOrderCustomer, client, input);
}

test("moves the receivable, the totals and the last visit", async () => {
  const orderId = await business.addUnpaidOrder({ fragrance: "Sakura" });

  await moveToBudi(orderId);

  expect(await business.readCustomer()).toMatchObject({
    balanceIdr: 0,
    orderCount: 0,
    lastVisitAt: null,
  });
  expect(await business.readCustomer(budiId)).toMatchObject({
    branchBalancesIdr: { tebet: 24500 },
    orderCount: 1,
    totalSpendIdr: 24500,
    lastFragrance: "Sakura",
  });
});

test("the order and its payments name the new customer", async () => {
  const orderId = await business.addPaidOrder();

  await moveToBudi(orderId);

  expect(await business.readOrder(orderId)).toMatchObject({
    customerName: "Budi",
    customerPhone: "+6281200000041",
  });
  expect(await business.list("payments")).toMatchObject([
    { customerId: budiId, customerName: "Budi" },
  ]);
});

test("moves the earned and the redeemed points", async () => {
  await business.seed(`customers/${budiId}`, { points: 600 });

  await moveToBudi(await business.addPaidOrder({ pointsRedeemed: 500 }));

  expect((await business.readCustomer()).points).toBe(1000);
  expect((await business.readCustomer(budiId)).points).toBe(340);
});

test("rejects a new customer without the redeemed points", async () => {
  const orderId = await business.addPaidOrder({ pointsRedeemed: 500 });

  await expectRejection(moveToBudi(orderId), "order/new-customer-lacks-points");
});

test("rejects a deleted customer", async () => {
  await business.seed(`customers/${budiId}`, { deleted: true });

  await expectRejection(moveToBudi(await business.addPaidOrder()), "customer/not-found");
});

test("rejects an order that another device has changed", async () => {
  const orderId = await business.addUnpaidOrder();
  await business.editWeight(business.cashier, orderId, 5);

  await expectRejection(moveToBudi(orderId), "order/revision-changed");
});

test("denies a cashier", async () => {
  await expectRejection(moveToBudi(await business.addPaidOrder(), business.cashier), "access/role");
});
