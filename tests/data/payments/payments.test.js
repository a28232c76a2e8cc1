import { closeCashSession } from "../../../data/cash/commands.js";
import { settleReceivables, voidPayment } from "../../../data/payments/commands.js";
import { calculateExpectedCash } from "../../../domain/cash/cashSession.js";
import { createTestBusiness, DEPOK } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import { seedDocuments } from "../../support/database.js";
import { addCashSession, addOrder, addPayment } from "../../support/trading.js";

let business;
let cashier;
let sessionId;
let orderId;
let customerId;

beforeEach(async () => {
  business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
  sessionId = await addCashSession(cashier);
  ({ orderId, customerId } = await addOrder(cashier));
});

function payOrder(fields) {
  return addPayment(cashier, { orderId, sessionId, ...fields });
}

async function readExpectedCash() {
  return calculateExpectedCash(await business.read(`cashSessions/${sessionId}`));
}

async function readPoints() {
  return (await business.read(`customers/${customerId}`)).points;
}

describe("recordPayment", () => {
  test("excludes change from the expected cash", async () => {
    const result = await payOrder({ tenderedIdr: 50000 });

    expect(result).toMatchObject({ amountIdr: 24500, changeIdr: 25500 });
    expect(await readExpectedCash()).toBe(124500);
  });

  test("books a split payment to each method", async () => {
    await payOrder({ method: "qris", tenderedIdr: 10000 });
    await payOrder({ tenderedIdr: 20000 });

    expect((await business.read(`cashSessions/${sessionId}`)).paymentTotalsIdr).toEqual({
      cash: 14500,
      qris: 10000,
      transfer: 0,
      ewallet: 0,
    });
  });

  test("records a double tap once", async () => {
    const input = { paymentId: createId(), tenderedIdr: 10000 };

    await Promise.all([payOrder(input), payOrder(input)]);

    expect(await business.list("payments")).toHaveLength(1);
    expect((await business.read(`orders/${orderId}`)).balanceIdr).toBe(14500);
  });

  test("never overpays when two cashiers pay one balance at once", async () => {
    const secondCashier = await business.addStaff("cashier");
    const secondSessionId = await addCashSession(secondCashier);

    const results = await Promise.allSettled([
      payOrder(),
      addPayment(secondCashier, { orderId, sessionId: secondSessionId }),
    ]);

    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(["payment/no-balance"]);
    expect((await business.read(`orders/${orderId}`)).paidIdr).toBe(24500);
  });

  test("grants no points for a partial payment", async () => {
    await payOrder({ tenderedIdr: 10000 });

    expect(await readPoints()).toBe(0);
  });

  test("grants points at the rate in force when the balance reaches 0", async () => {
    await payOrder({ tenderedIdr: 10000 });
    await seedDocuments({ [business.path]: { pointsPerIdr: 0.0003 } });

    await payOrder({ tenderedIdr: 14500 });

    expect(await readPoints()).toBe(7);
  });

  test("refuses an owner's session in another branch", async () => {
    const depokSessionId = await addCashSession(business.owner, { branchId: DEPOK.id });

    await expect(
      addPayment(business.owner, { orderId, sessionId: depokSessionId }),
    ).rejects.toMatchObject({ code: "cash-session/other-branch" });
  });
});

describe("voidPayment", () => {
  let input;

  beforeEach(async () => {
    const { paymentId } = await payOrder();
    input = { payment: await business.read(`payments/${paymentId}`), reason: "Salah metode" };
  });

  test("lets another method replace the payment without doubling cash or points", async () => {
    await voidPayment(cashier, input);
    await payOrder({ method: "qris" });

    expect(await readExpectedCash()).toBe(100000);
    expect(await readPoints()).toBe(245);
  });

  test("reverses a payment once when repeated", async () => {
    await voidPayment(cashier, input);
    await voidPayment(cashier, input);

    expect((await business.read(`orders/${orderId}`)).paidIdr).toBe(0);
  });

  test("refuses another staff member's payment", async () => {
    await expect(voidPayment(business.owner, input)).rejects.toMatchObject({
      code: "payment/not-voidable",
    });
  });

  test("refuses a payment whose session is closed", async () => {
    await closeCashSession(cashier, { sessionId, closingCountIdr: 124500 });

    await expect(voidPayment(cashier, input)).rejects.toMatchObject({
      code: "payment/not-voidable",
    });
  });
});

describe("settleReceivables", () => {
  let input;

  beforeEach(async () => {
    const secondOrder = await addOrder(cashier, { customerId });
    const orders = [orderId, secondOrder.orderId].map((id) => ({ id, balanceIdr: 24500 }));
    input = { settlementId: createId(), orders, sessionId, method: "cash", tenderedIdr: 30000 };
  });

  async function readBalances() {
    const orders = await Promise.all(input.orders.map(({ id }) => business.read(`orders/${id}`)));
    return orders.map((order) => order.balanceIdr);
  }

  test("settles the first order before the second", async () => {
    await settleReceivables(cashier, input);

    expect(await readBalances()).toEqual([0, 19000]);
  });

  test("returns cash above the combined balance as change", async () => {
    expect(await settleReceivables(cashier, { ...input, tenderedIdr: 50000 })).toEqual({
      amountIdr: 49000,
      changeIdr: 1000,
    });
  });

  test("refuses a non-cash amount above the combined balance", async () => {
    await expect(
      settleReceivables(cashier, { ...input, method: "qris", tenderedIdr: 50000 }),
    ).rejects.toMatchObject({ code: "payment/exceeds-balance" });
    expect(await readBalances()).toEqual([24500, 24500]);
  });

  test("resumes without paying the first order twice", async () => {
    await settleReceivables(cashier, { ...input, orders: input.orders.slice(0, 1) });

    await settleReceivables(cashier, input);

    expect(await readBalances()).toEqual([0, 19000]);
  });

  test("reports what was recorded when a later order was paid meanwhile", async () => {
    await payOrder({ orderId: input.orders[1].id });

    expect(await settleReceivables(cashier, input)).toMatchObject({
      amountIdr: 24500,
      unrecordedIdr: 5500,
      settlementError: { code: "payment/balance-changed" },
    });
  });
});
