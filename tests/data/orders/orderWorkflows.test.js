import { advanceOrders } from "../../../data/orders/orderWorkflows.js";
import { createTestBusiness } from "../../support/business.js";
import { addCashSession, addOrder, addReadyOrder } from "../../support/trading.js";

const UNCONFIRMED = { error: { code: "order/handover-unconfirmed" } };

let business;
let owner;
let tender;

beforeAll(async () => {
  business = await createTestBusiness();
  owner = business.owner;
  tender = { sessionId: await addCashSession(owner), method: "cash", tenderedIdr: 24500 };
});

function readOrders(...addedOrders) {
  return Promise.all(addedOrders.map(({ orderId }) => business.read(`orders/${orderId}`)));
}

test("a batch of ready orders hands over only those without a warning", async () => {
  const orders = await readOrders(
    await addReadyOrder(owner),
    await addReadyOrder(owner, { tender }),
  );

  const results = await advanceOrders(await business.addStaff("operator"), { orders });

  expect(results).toMatchObject([UNCONFIRMED, { status: "delivered" }]);
});

test("a batch of mixed statuses hands nothing over", async () => {
  const orders = await readOrders(await addReadyOrder(owner, { tender }), await addOrder(owner));

  expect(await advanceOrders(owner, { orders })).toMatchObject([
    UNCONFIRMED,
    { status: "washing" },
  ]);
});

test("a batch jumps to ready", async () => {
  const orders = await readOrders(await addOrder(owner), await addOrder(owner));

  const results = await advanceOrders(owner, { orders, targetStatus: "ready" });

  expect(results).toMatchObject([{ status: "ready" }, { status: "ready" }]);
});
