import { advanceOrders, payAndDeliverOrder } from "../../data/orderWorkflows.js";
import { createTestBusiness } from "../support/business.js";
import { addCashSession, addOrder, addPayment, advanceToStatus } from "../support/trading.js";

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

test("a handover that stopped after its payment resumes without paying twice", async () => {
  const sessionId = await addCashSession(business.owner);
  const tender = { orderId: readyOrder.id, sessionId, method: "cash", tenderedIdr: 10000 };
  const { paymentId } = await addPayment(business.owner, tender);

  await payAndDeliverOrder(business.owner, { ...tender, paymentId });

  expect(await business.list("orders")).toMatchObject([{ status: "delivered", paidIdr: 10000 }]);
});
