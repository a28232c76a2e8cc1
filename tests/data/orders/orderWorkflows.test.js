import { advanceOrders } from "../../../data/orders/orderWorkflows.js";
import { createTestBusiness } from "../../support/business.js";
import { addOrder, advanceToStatus } from "../../support/trading.js";

let business;
let readyOrder;

beforeEach(async () => {
  business = await createTestBusiness();
  const { orderId } = await addOrder(business.owner);
  await advanceToStatus(business.owner, orderId, "ready");
  readyOrder = await business.read(`orders/${orderId}`);
});

test("a multi-order advance skips a handover whose balance the user could collect", async () => {
  const { orderId } = await addOrder(business.owner);
  const receivedOrder = await business.read(`orders/${orderId}`);

  const results = await advanceOrders(business.owner, [readyOrder, receivedOrder]);

  expect(results).toMatchObject([
    { error: { code: "order/handover-has-balance" } },
    { status: "washing" },
  ]);
});

test("an operator's multi-order advance delivers an order with a balance", async () => {
  const results = await advanceOrders(await business.addStaff("operator"), [readyOrder]);

  expect(results).toMatchObject([{ status: "delivered" }]);
});
