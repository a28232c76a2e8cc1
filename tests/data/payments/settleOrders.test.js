import { settleOrders } from "../../../data/payments/commands.js";
import { sendTransfer } from "../../../data/transfers/commands.js";
import { listDocuments } from "../../../dev/demoData/tradingRecords.js";
import { createTestBusiness, DEPOK, TEBET } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import { seedDocuments } from "../../support/database.js";
import { expectRejection } from "../../support/errors.js";
import { createHistory, SARI } from "../../support/history.js";
import { addCashSession, addOrder, addPayment } from "../../support/trading.js";

let business;
let cashier;
let sessionId;
let customerId;

beforeEach(async () => {
  business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
  sessionId = await addCashSession(cashier);
  ({ customerId } = await addOrder(cashier, { orderId: "older" }));
  await addOrder(cashier, { orderId: "newer", customerId });
});

function sendSettlement(fields) {
  return settleOrders(cashier, {
    saveId: "settlement",
    orderIds: ["newer", "older"],
    sessionId,
    tenders: [{ method: "cash", tenderedIdr: 30000 }],
    expectedBalanceIdr: 49000,
    ...fields,
  });
}

async function readBalances() {
  const orders = await business.list("orders");
  return Object.fromEntries(orders.map(({ id, balanceIdr }) => [id, balanceIdr]));
}

test("settles the oldest order first", async () => {
  await sendSettlement();

  expect(await readBalances()).toEqual({ older: 0, newer: 19000 });
});

test("pays once when repeated", async () => {
  await sendSettlement();

  expect(await sendSettlement()).toEqual({ amountIdr: 30000, changeIdr: 0, balanceIdr: 19000 });
  expect(await business.list("payments")).toHaveLength(2);
});

test("returns the stored result to a request that loses the race against its repeat", async () => {
  const results = await Promise.all([sendSettlement(), sendSettlement()]);

  expect(results).toMatchObject([{ balanceIdr: 19000 }, { balanceIdr: 19000 }]);
  expect(await business.list("payments")).toHaveLength(2);
});

test("spreads several tenders, with one revision for each order", async () => {
  const tenders = [
    { method: "cash", tenderedIdr: 50000 },
    { method: "qris", tenderedIdr: 10000 },
  ];

  expect(await sendSettlement({ tenders })).toMatchObject({ amountIdr: 49000, changeIdr: 11000 });
  expect(await business.read("orders/older")).toMatchObject({
    revision: 2,
    revisionPaymentIds: ["settlement-1", "settlement-2"],
  });
  expect(await business.read(`cashSessions/${sessionId}`)).toMatchObject({
    paymentTotalsIdr: { cash: 39000, qris: 10000 },
    paymentCounts: { cash: 2, qris: 1 },
  });
});

test("keeps the tendered amount of a single order's payment", async () => {
  await sendSettlement({ orderIds: ["older"], expectedBalanceIdr: 24500 });

  expect(await business.list("payments")).toMatchObject([{ amountIdr: 24500, tenderedIdr: 30000 }]);
});

test("settles 200 orders in one commit", async () => {
  const { records, addSale } = createHistory([{ ...TEBET, cashier: SARI }]);
  const orderIds = Array.from({ length: 200 }, () => addSale(new Date(), { method: null }).id);
  const { orders, customers } = records;
  await seedDocuments(Object.fromEntries(listDocuments({ orders, customers }, business.id)));
  const tenders = [{ method: "transfer", tenderedIdr: 4900000 }];

  await sendSettlement({ orderIds, tenders, expectedBalanceIdr: 4900000 });

  expect(await business.read("customers/rina")).toMatchObject({
    balanceIdr: 0,
    branchBalancesIdr: { tebet: 0 },
    points: 49000,
  });
});

describe("records nothing", () => {
  test("when another device has paid one of the orders", async () => {
    await addPayment(cashier, { orderId: "newer", sessionId });

    await expect(sendSettlement()).rejects.toMatchObject({
      code: "payment/balance-changed",
      details: { balanceIdr: 24500 },
    });
    expect(await readBalances()).toEqual({ older: 24500, newer: 0 });
  });

  test("when the last order is in transit", async () => {
    await sendTransfer(cashier, { transferId: createId(), orderId: "newer", toBranchId: DEPOK.id });

    await expectRejection(sendSettlement(), "order/in-transit");
    expect(await business.list("payments")).toEqual([]);
  });

  test.each([
    [{ tenders: [{ method: "qris", tenderedIdr: 50000 }] }, "payment/exceeds-balance"],
    [{ orderIds: ["older", "older"] }, "input/invalid"],
    [{ orderIds: ["older", "other-customer"] }, "input/invalid"],
    [{ orderIds: ["older", "unknown"] }, "order/not-found"],
  ])("for %j", async (fields, expectedCode) => {
    await addOrder(cashier, { orderId: "other-customer" });

    await expectRejection(sendSettlement(fields), expectedCode);
    expect(await business.list("payments")).toEqual([]);
  });
});
