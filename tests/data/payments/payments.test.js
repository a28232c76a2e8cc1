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
    const input = { paymentId: createId(), tenderedIdr: 10000, expectedBalanceIdr: 24500 };

    await Promise.all([payOrder(input), payOrder(input)]);

    expect(await business.list("payments")).toHaveLength(1);
    expect((await business.read(`orders/${orderId}`)).balanceIdr).toBe(14500);
  });

  test("never overpays when two cashiers pay one balance at once", async () => {
    const secondCashier = await business.addStaff("cashier");
    const secondSessionId = await addCashSession(secondCashier);

    const results = await Promise.allSettled([
      payOrder({ expectedBalanceIdr: 24500 }),
      addPayment(secondCashier, { orderId, sessionId: secondSessionId, expectedBalanceIdr: 24500 }),
    ]);

    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
      "payment/balance-changed",
    ]);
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

  test.each([
    [24501, 0],
    [24500, 1],
    [49, 500],
  ])(
    "at Rp%d a point, the rules accept exactly %d points for Rp24.500",
    async (idrPerPoint, expectedPoints) => {
      await seedDocuments({ [business.path]: { pointsPerIdr: 1 / idrPerPoint } });

      await payOrder();

      expect(await readPoints()).toBe(expectedPoints);
    },
  );

  test("rejects a balance other than the one that was shown", async () => {
    await payOrder({ tenderedIdr: 10000 });

    await expect(payOrder({ expectedBalanceIdr: 24500 })).rejects.toMatchObject({
      code: "payment/balance-changed",
      details: { balanceIdr: 14500 },
    });
  });

  test("rejects an owner's session in another branch", async () => {
    const depokSessionId = await addCashSession(business.owner, { branchId: DEPOK.id });

    await expect(
      addPayment(business.owner, { orderId, sessionId: depokSessionId }),
    ).rejects.toMatchObject({ code: "cash-session/other-branch" });
  });
});
