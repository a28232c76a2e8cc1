import { settleOrders } from "../../../data/payments/commands.js";
import { createTestBusiness } from "../../support/business.js";
import { createProxiedClient } from "../../support/networkProxy.js";
import { addCashSession, addOrder } from "../../support/trading.js";
import { waitUntil } from "../../support/waitUntil.js";

let business;
let client;
let proxy;
let input;

beforeEach(async () => {
  business = await createTestBusiness();
  const { customerId } = await addOrder(business.owner, { orderId: "first" });
  await addOrder(business.owner, { orderId: "second", customerId });
  input = {
    saveId: "settlement",
    orderIds: ["first", "second"],
    sessionId: await addCashSession(business.owner),
    tenders: [
      { method: "qris", tenderedIdr: 9000 },
      { method: "cash", tenderedIdr: 50000 },
    ],
    expectedBalanceIdr: 49000,
  };
  ({ client, proxy } = await createProxiedClient(business.owner));
});

afterEach(() => proxy.stop());

async function interruptSettlement(fault) {
  proxy.failNextSave(fault);
  await expect(settleOrders(client, input)).rejects.toMatchObject({ mayHaveCommitted: true });
}

test.each([
  ["droppedRequest", [24500, 24500]],
  ["lostResponse", [0, 0]],
])("a settlement with a %s leaves the balances %j", async (fault, expectedBalancesIdr) => {
  await interruptSettlement(fault);

  const orders = await business.list("orders");
  expect(orders.map(({ balanceIdr }) => balanceIdr)).toEqual(expectedBalancesIdr);
});

test("a settlement that is repeated after a lost response counts once in the summaries", async () => {
  await interruptSettlement("lostResponse");

  expect(await settleOrders(client, input)).toEqual({
    amountIdr: 49000,
    changeIdr: 10000,
    balanceIdr: 0,
  });
  await waitUntil(async () => {
    const daySummary = (await business.list("summaries")).find(({ kind }) => kind === "day");
    expect(daySummary?.totals.methodsIdr).toEqual({ cash: 40000, qris: 9000 });
  });
});
