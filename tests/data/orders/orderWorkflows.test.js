import * as orderUpdates from "../../../data/orders/orderUpdates.js";
import { advanceOrders, payOrders } from "../../../data/orders/orderWorkflows.js";
import { createTestBusiness } from "../../support/business.js";
import { addCashSession, addOrder, advanceToStatus } from "../../support/trading.js";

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

describe("a paid handover", () => {
  let input;

  beforeEach(async () => {
    const sessionId = await addCashSession(business.owner);
    const tender = { sessionId, method: "cash", tenderedIdr: 10000 };
    input = { saveId: "payment", orders: [readyOrder], tender, isHandover: true };
  });

  test("resumes after its payment without paying twice", async () => {
    await payOrders(business.owner, { ...input, isHandover: false });

    await payOrders(business.owner, input);

    expect(await business.list("orders")).toMatchObject([{ status: "delivered", paidIdr: 10000 }]);
  });

  test("reports the recorded payment when the status change fails", async () => {
    jest.spyOn(orderUpdates, "advanceOrder").mockRejectedValueOnce({ code: "unavailable" });

    expect(await payOrders(business.owner, input)).toMatchObject({
      amountIdr: 10000,
      handoverError: { code: "unavailable" },
    });
  });
});
