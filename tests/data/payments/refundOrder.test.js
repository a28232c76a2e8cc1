import { refundOrder } from "../../../data/payments/commands.js";
import { createTradingBusiness, runCorrection } from "../../support/corrections.js";
import { expectRejection } from "../../support/errors.js";
import { addCashSession, addPayment } from "../../support/trading.js";

let business;
let owner;
let cashier;

beforeEach(async () => {
  business = await createTradingBusiness();
  ({ owner, cashier } = business);
});

function refundInCash(orderId, overrides, client = cashier) {
  const input = {
    orderId,
    sessionId: business.sessionId,
    method: "cash",
    expectedRefundDueIdr: 24500,
  };
  return runCorrection(refundOrder, client, { ...input, ...overrides });
}

async function listRefunds() {
  const refunds = (await business.list("payments")).filter(({ kind }) => kind === "refund");
  return refunds.sort((first, second) => first.orderRevision - second.orderRevision);
}

describe("a cancelled order", () => {
  let orderId;

  beforeEach(async () => {
    orderId = await business.addPaidOrder();
    await business.cancelOrder(orderId);
  });

  test("is refunded from the current session, and the original one stays unchanged", async () => {
    await business.closeSession(124500);
    const sessionId = await addCashSession(cashier);

    await refundInCash(orderId, { sessionId });

    expect(await business.readExpectedCash(sessionId)).toBe(75500);
    expect(await business.readExpectedCash()).toBe(124500);
  });

  test("rejects a second refund", async () => {
    await refundInCash(orderId);

    await expectRejection(refundInCash(orderId), "payment/no-refund-due");
  });

  test("rejects an amount other than the one that was shown", async () => {
    await expect(refundInCash(orderId, { expectedRefundDueIdr: 3500 })).rejects.toMatchObject({
      code: "payment/refund-changed",
      details: { refundDueIdr: 24500 },
    });
  });

  test("rejects a refund of more cash than the session holds", async () => {
    await business.seed(`cashSessions/${business.sessionId}`, { movementsIdr: -100001 });

    await expectRejection(refundInCash(orderId), "cash-session/insufficient-cash");
  });

  test("rejects a refund from someone else's session", async () => {
    await expectRejection(refundInCash(orderId, {}, owner), "cash-session/not-open");
  });

  test("denies a cashier of neither the origin nor the holding branch", async () => {
    const otherCashier = await business.addStaff("cashier", { branchId: "depok" });
    const sessionId = await addCashSession(otherCashier);

    await expectRejection(refundInCash(orderId, { sessionId }, otherCashier), "access/branch");
  });
});

describe("an order with Rp20.000 paid in Tebet, and then Rp4.500 in Depok", () => {
  let orderId;
  let depokCashier;
  let depokSessionId;

  beforeEach(async () => {
    const tender = { sessionId: business.sessionId, method: "cash", tenderedIdr: 20000 };
    orderId = await business.addPaidOrder({ tender });
    await business.transferToDepok(orderId);
    depokCashier = await business.addStaff("cashier", { branchId: "depok" });
    depokSessionId = await addCashSession(depokCashier);
    await addPayment(depokCashier, { orderId, sessionId: depokSessionId, tenderedIdr: 4500 });
  });

  test("each payment is reversed against the branch and staff member that received it", async () => {
    await business.cancelOrder(orderId);

    await refundInCash(orderId, { sessionId: depokSessionId }, depokCashier);

    const recordedBy = { staffId: depokCashier.userId };
    expect(await listRefunds()).toMatchObject([
      { amountIdr: -4500, branchId: "depok", staffId: depokCashier.userId, recordedBy },
      { amountIdr: -20000, branchId: "tebet", staffId: cashier.userId, recordedBy },
    ]);
    expect(await business.readExpectedCash(depokSessionId)).toBe(80000);
  });

  test("the origin's cashier pays the refund from their own session", async () => {
    await business.cancelOrder(orderId);

    await refundInCash(orderId);

    expect(await business.readExpectedCash()).toBe(95500);
  });

  test("a second refund reverses only what the first one left", async () => {
    await business.editWeight(owner, orderId, 3);
    await refundInCash(orderId, { expectedRefundDueIdr: 3500 });
    await business.cancelOrder(orderId);

    await refundInCash(orderId, { expectedRefundDueIdr: 21000 });

    expect(await listRefunds()).toMatchObject([
      { amountIdr: -3500, branchId: "depok" },
      { amountIdr: -1000, branchId: "depok" },
      { amountIdr: -20000, branchId: "tebet" },
    ]);
  });
});
