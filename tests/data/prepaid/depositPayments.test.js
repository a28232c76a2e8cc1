import { changeOrderCustomer, createOrder } from "../../../data/orders/commands.js";
import { refundOrder, settleOrders, voidPayment } from "../../../data/payments/commands.js";
import { createId } from "../../support/clients.js";
import { expectRejection } from "../../support/errors.js";
import { DEPOSIT_TERMS, fromDeposit, inCash, PrepaidShop } from "../../support/prepaid.js";
import { calculateTotals } from "../../support/prepaidTotals.js";
import { addCustomer, cancelStoredOrder, createOrderInput } from "../../support/trading.js";

const reason = "Salah catat";

let shop;
let business;

beforeEach(async () => {
  shop = await PrepaidShop.create();
  business = shop.business;
});

function savePaidOrder(...tenders) {
  return shop.saveOrder(3.5, 24500, { sessionId: shop.sessionId, tenders });
}

function voidAs(client, paymentId) {
  return voidPayment(client, { saveId: createId(), paymentId, reason });
}

test("a deposit payment needs no session, earns points, and is sales but not revenue", async () => {
  await shop.topUp(100000);

  await shop.saveOrder(3.5, 24500, { tenders: [fromDeposit(24500)] });

  expect(await shop.readCustomer()).toMatchObject({ points: 245, prepaid: { depositIdr: 75500 } });
  expect(await calculateTotals(business)).toMatchObject({ revenueIdr: 100000, salesIdr: 24500 });
});

test("another method pays the rest, and only that enters the session", async () => {
  await shop.topUp(10000, { tenders: [{ method: "qris", tenderedIdr: 10000 }] });

  const { changeIdr } = await savePaidOrder(inCash(20000), fromDeposit(10000));

  expect(changeIdr).toBe(5500);
  expect(await shop.readSessionTotals()).toEqual({
    cash: 14500,
    qris: 10000,
    transfer: 0,
    ewallet: 0,
  });
});

test("only one of two branches spends the same deposit, and cancelling restores it", async () => {
  await shop.topUp(30000);
  const fields = { customerId: shop.customerId, tenders: [fromDeposit(24500)] };

  const outcomes = await Promise.allSettled(
    ["tebet", "depok"].map((branchId) =>
      createOrder(business.owner, createOrderInput({ ...fields, branchId })),
    ),
  );
  const errorCodes = outcomes.flatMap((outcome) => outcome.reason?.code ?? []);
  await cancelStoredOrder(business.owner, outcomes.find(({ value }) => value).value.orderId);

  expect(errorCodes).toEqual(["prepaid/insufficient-deposit"]);
  expect(await shop.readDeposit()).toBe(30000);
});

test("the deposit settles several orders, and its bonus is spent last", async () => {
  await shop.sellNewPackage({ ...DEPOSIT_TERMS, priceIdr: 40000 });
  const orders = [await shop.saveOrder(3.5, 24500), await shop.saveOrder(3.5, 24500)];

  await settleOrders(shop.cashier, {
    saveId: createId(),
    orderIds: orders.map(({ orderId }) => orderId),
    tenders: [fromDeposit(49000)],
    expectedBalanceIdr: 49000,
  });

  expect(await shop.readCustomer()).toMatchObject({
    balanceIdr: 0,
    prepaid: { depositIdr: 11000, bonusIdr: 11000 },
  });
});

describe("a surplus", () => {
  test("of a transfer on a new order becomes a top-up", async () => {
    const { orderId } = await shop.saveOrder(8, 56000, {
      sessionId: shop.sessionId,
      tenders: [{ method: "transfer", tenderedIdr: 200000 }],
      surplusToDeposit: true,
    });

    expect(await business.read(`orders/${orderId}`)).toMatchObject({
      paidIdr: 56000,
      prepaid: { remainingDepositIdr: 144000 },
    });
    expect((await shop.readSessionTotals()).transfer).toBe(200000);
    expect(await calculateTotals(business)).toMatchObject({ revenueIdr: 200000, salesIdr: 56000 });
  });

  test("of cash on a stored order replaces the change", async () => {
    await shop.topUp(10000);
    const { orderId } = await shop.saveOrder(3.5, 24500);

    const result = await settleOrders(shop.cashier, {
      saveId: createId(),
      orderIds: [orderId],
      sessionId: shop.sessionId,
      tenders: [fromDeposit(10000), inCash(20000)],
      expectedBalanceIdr: 24500,
      surplusToDeposit: true,
    });

    expect(result).toMatchObject({ amountIdr: 24500, changeIdr: 0, surplusIdr: 5500 });
    expect(await shop.readDeposit()).toBe(5500);
    expect((await shop.readSessionTotals()).cash).toBe(30000);
  });
});

describe("a reversal", () => {
  test("by cancelling returns the bonus as bonus", async () => {
    await shop.sellNewPackage({ ...DEPOSIT_TERMS, priceIdr: 20000 });
    const { orderId } = await savePaidOrder(fromDeposit(24500));

    await cancelStoredOrder(business.owner, orderId);

    expect(await shop.readBalances()).toMatchObject({ depositIdr: 40000, bonusIdr: 20000 });
  });

  test("by cancelling leaves only the cash share as a refund due", async () => {
    await shop.topUp(10000);
    const { orderId } = await savePaidOrder(fromDeposit(10000), inCash(14500));

    const { refundDueIdr } = await cancelStoredOrder(business.owner, orderId);

    expect(refundDueIdr).toBe(14500);
    expect(await shop.readDeposit()).toBe(10000);
  });

  test("by an edit returns the excess to the deposit before any cash", async () => {
    await shop.topUp(10000);
    const { orderId } = await savePaidOrder(fromDeposit(10000), inCash(14500));

    await shop.editWeight(orderId, 3, 21000);

    expect(await business.read(`orders/${orderId}`)).toMatchObject({
      paidIdr: 21000,
      refundDueIdr: 0,
    });
    expect(await shop.readDeposit()).toBe(3500);
  });

  test("by the cashier's void returns the money and reopens the balance", async () => {
    await shop.topUp(30000);
    const { orderId } = await savePaidOrder(fromDeposit(24500));

    await voidAs(shop.cashier, `${orderId}-1`);

    expect(await shop.readCustomer()).toMatchObject({
      balanceIdr: 24500,
      points: 0,
      prepaid: { depositIdr: 30000 },
    });
  });

  test("by a void does not return again what an edit returned", async () => {
    await shop.topUp(10000);
    const { orderId } = await savePaidOrder(fromDeposit(10000), inCash(14500));
    await shop.editWeight(orderId, 3, 21000);

    await voidAs(business.owner, `${orderId}-1`);

    expect(await shop.readDeposit()).toBe(10000);
  });

  test("of a refunded cash payment cannot take what the deposit paid later", async () => {
    await shop.topUp(30000);
    const { orderId } = await savePaidOrder(inCash(24500));
    const deductions = { discountIdr: 24500 };
    await shop.editWeight(orderId, 3.5, 0, { deductions });
    const refund = {
      orderId,
      sessionId: shop.sessionId,
      method: "cash",
      expectedRefundDueIdr: 24500,
    };
    await refundOrder(shop.cashier, { ...refund, saveId: createId(), reason });
    await shop.editWeight(orderId, 3.5, 24500, { deductions: { discountIdr: 0 } });
    const settlement = {
      orderIds: [orderId],
      tenders: [fromDeposit(24500)],
      expectedBalanceIdr: 24500,
    };
    await settleOrders(shop.cashier, { ...settlement, saveId: createId() });

    await expectRejection(voidAs(business.owner, `${orderId}-1`), "payment/order-refunded");
  });

  test("into the deposit cannot be voided", async () => {
    await shop.topUp(30000);
    const { orderId } = await savePaidOrder(fromDeposit(24500));
    await cancelStoredOrder(business.owner, orderId);

    await expectRejection(voidAs(business.owner, `${orderId}-2-deposit`), "payment/not-voidable");
  });

  test("by moving the order returns the deposit, and the new customer owes the total", async () => {
    await shop.topUp(30000);
    const { orderId } = await savePaidOrder(fromDeposit(24500));
    const customerId = await addCustomer(shop.cashier, { name: "Budi" });
    const input = { saveId: createId(), orderId, customerId, expectedRevision: 1, reason };

    await changeOrderCustomer(business.owner, input);

    expect(await shop.readDeposit()).toBe(30000);
    expect(await shop.readCustomer(customerId)).toMatchObject({ balanceIdr: 24500, prepaid: null });
    expect((await business.read(`orders/${orderId}`)).prepaid).toBeNull();
  });
});
