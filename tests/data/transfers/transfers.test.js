import { advanceOrder } from "../../../data/orders/orderUpdates.js";
import { recallTransfer, receiveTransfer, sendTransfer } from "../../../data/transfers/commands.js";
import { createTestBusiness, DEPOK } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import { addOrder } from "../../support/trading.js";

let business;
let sender;
let recipient;
let customerId;
let ids;

beforeEach(async () => {
  business = await createTestBusiness();
  sender = await business.addStaff("operator");
  recipient = await business.addStaff("operator", { branchId: DEPOK.id });
  const order = await addOrder(business.owner);
  customerId = order.customerId;
  ids = { transferId: createId(), orderId: order.orderId };
  await sendTransfer(sender, { ...ids, toBranchId: DEPOK.id });
});

test("an order in transit does not advance", async () => {
  await expect(advanceOrder(sender, { ...ids, expectedStatus: "received" })).rejects.toMatchObject({
    code: "order/in-transit",
  });
});

test("receipt moves the order and keeps its origin", async () => {
  await receiveTransfer(recipient, ids);

  expect(await business.read(`orders/${ids.orderId}`)).toMatchObject({
    branchId: "depok",
    originBranchId: "tebet",
    transferId: null,
  });
});

test("receipt moves the receivable to the destination", async () => {
  await receiveTransfer(recipient, ids);

  expect((await business.read(`customers/${customerId}`)).branchBalancesIdr).toEqual({
    tebet: 0,
    depok: 24500,
  });
});

test("recall leaves the order with the sender", async () => {
  await recallTransfer(sender, ids);

  expect(await business.read(`orders/${ids.orderId}`)).toMatchObject({
    branchId: "tebet",
    transferId: null,
  });
});

test("a recalled transfer cannot be received", async () => {
  await recallTransfer(sender, ids);

  await expect(receiveTransfer(recipient, ids)).rejects.toMatchObject({
    code: "transfer/not-in-transit",
  });
});
