import { refundOrder, voidPayment } from "../../../data/payments/commands.js";
import { createTradingBusiness, runCorrection } from "../../support/corrections.js";
import { expectRejection } from "../../support/errors.js";

let business;
let owner;
let cashier;

beforeEach(async () => {
  business = await createTradingBusiness();
  ({ owner, cashier } = business);
});

let orderId;
let paymentId;

beforeEach(async () => {
  orderId = await business.addPaidOrder();
  paymentId = `${orderId}-1`;
});

function voidAs(client, input) {
  return runCorrection(voidPayment, client, { paymentId, ...input });
}

function replaceAs(client, fields) {
  const replacement = { orderId, method: "cash", amountIdr: 24500, ...fields };
  return voidAs(client, { saveId: "replacement", replacement });
}

describe("in an open session", () => {
  test("a repeated void reverses the payment once", async () => {
    await voidAs(cashier, { saveId: "save" });
    await voidAs(cashier, { saveId: "save" });

    expect(await business.readOrder(orderId)).toMatchObject({ paidIdr: 0, pointsEarned: 0 });
  });

  test("a second void from another save is rejected", async () => {
    await voidAs(cashier);

    await expectRejection(voidAs(owner), "payment/already-voided");
  });

  test("another cashier is denied", async () => {
    await expectRejection(voidAs(await business.addStaff("cashier")), "payment/not-voidable");
  });

  test("an owner's void leaves the cashier's session", async () => {
    await voidAs(owner);

    expect(await business.readExpectedCash()).toBe(100000);
  });

  test("a cashier voids their payment of an order that another branch holds", async () => {
    await business.transferToDepok(orderId);

    await voidAs(cashier);

    expect(await business.read(`payments/${paymentId}-void`)).toMatchObject({ branchId: "tebet" });
    expect((await business.readCustomer()).branchBalancesIdr).toEqual({ tebet: 0, depok: 24500 });
  });

  test("a void on a cancelled order clears its refund due", async () => {
    await business.cancelOrder(orderId);

    await voidAs(cashier);

    expect(await business.readOrder(orderId)).toMatchObject({ refundDueIdr: 0, balanceIdr: 0 });
  });

  test("another method replaces the payment without doubling cash or points", async () => {
    await replaceAs(cashier, { method: "qris" });

    expect(await business.read(`cashSessions/${business.sessionId}`)).toMatchObject({
      paymentTotalsIdr: { cash: 0, qris: 24500 },
      paymentCounts: { cash: 0, qris: 1 },
    });
    expect((await business.readCustomer()).points).toBe(245);
  });

  test("cash moves to another order after the session has paid all of its cash out", async () => {
    const otherOrderId = await business.addUnpaidOrder();
    await business.seed(`cashSessions/${business.sessionId}`, { movementsIdr: -124500 });

    await replaceAs(owner, { orderId: otherOrderId });

    expect((await business.readOrder(orderId)).balanceIdr).toBe(24500);
    expect((await business.readOrder(otherOrderId)).balanceIdr).toBe(0);
    expect(await business.readExpectedCash()).toBe(0);
  });

  test("a replacement above the other order's balance voids nothing", async () => {
    const otherOrderId = await business.addUnpaidOrder({ discountIdr: 500 });

    await expectRejection(
      replaceAs(owner, { orderId: otherOrderId }),
      "payment/replacement-exceeds-balance",
    );
    expect(await business.list("payments")).toHaveLength(1);
  });
});

describe("after the session has closed", () => {
  beforeEach(() => business.closeSession(100000));

  test("the cashier is denied", async () => {
    await expectRejection(voidAs(cashier), "payment/not-voidable");
  });

  test("an owner's void and replacement belong to no session, which stays unchanged", async () => {
    const cashSession = await business.read(`cashSessions/${business.sessionId}`);

    await replaceAs(owner, { method: "qris" });

    const fields = {
      sessionId: null,
      correctedSessionId: business.sessionId,
      staffId: cashier.userId,
      recordedBy: { staffId: owner.userId },
    };
    expect(await business.read(`payments/${paymentId}-void`)).toMatchObject({
      ...fields,
      amountIdr: -24500,
    });
    expect(await business.read("payments/replacement-1")).toMatchObject({
      ...fields,
      method: "qris",
    });
    expect(await business.read(`cashSessions/${business.sessionId}`)).toEqual(cashSession);
  });

  test("the void of a replacement corrects the same session", async () => {
    await replaceAs(owner, { amountIdr: 20000 });

    await voidAs(owner, { paymentId: "replacement-1" });

    expect(await business.read("payments/replacement-1-void")).toMatchObject({
      amountIdr: -20000,
      correctedSessionId: business.sessionId,
    });
  });
});

describe("after a refund", () => {
  function refundInCash(expectedRefundDueIdr) {
    const input = { saveId: "refund", orderId, sessionId: business.sessionId, method: "cash" };
    return runCorrection(refundOrder, cashier, { ...input, expectedRefundDueIdr });
  }

  test("a void reverses only what was not refunded", async () => {
    await business.editWeight(owner, orderId, 3);
    await refundInCash(3500);

    expect(await voidAs(owner)).toMatchObject({ amountIdr: -21000, balanceIdr: 21000 });
  });

  test("a replacement moves the whole payment to the right method", async () => {
    await business.cancelOrder(orderId);
    await refundInCash(24500);

    await replaceAs(owner, { method: "qris" });

    expect(await business.readExpectedCash()).toBe(75500);
  });

  test("a plain void of a fully refunded payment is rejected", async () => {
    await business.cancelOrder(orderId);
    await refundInCash(24500);

    await expectRejection(voidAs(owner), "payment/order-refunded");
  });

  test("a refund that the payment's void has netted cannot be voided", async () => {
    await business.editWeight(owner, orderId, 3);
    await refundInCash(3500);
    await voidAs(owner);

    await expectRejection(voidAs(owner, { paymentId: "refund-1" }), "payment/refund-netted");
  });

  test("a refund can be voided after its payment was recorded again", async () => {
    await business.editWeight(owner, orderId, 3);
    await refundInCash(3500);
    await replaceAs(owner, { method: "qris" });

    await voidAs(owner, { paymentId: "refund-1" });

    expect((await business.readOrder(orderId)).refundDueIdr).toBe(3500);
  });

  test("voiding the refund makes it due again", async () => {
    await business.cancelOrder(orderId);
    await refundInCash(24500);

    await voidAs(cashier, { paymentId: "refund-1" });

    expect((await business.readOrder(orderId)).refundDueIdr).toBe(24500);
    expect(await business.read(`cashSessions/${business.sessionId}`)).toMatchObject({
      paymentTotalsIdr: { cash: 24500 },
      paymentCounts: { cash: 1 },
    });
  });
});
