import { closeCashSession } from "../../../data/cash/commands.js";
import { voidPayment } from "../../../data/payments/commands.js";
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
    input = { saveId: createId(), paymentId, reason: "Salah metode" };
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

  test("refuses a second void from another save", async () => {
    await voidPayment(cashier, input);

    await expect(voidPayment(cashier, { ...input, saveId: createId() })).rejects.toMatchObject({
      code: "payment/already-voided",
    });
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
