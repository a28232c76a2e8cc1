import { reverseWriteOff, writeOffOrder } from "../../../data/orders/commands.js";
import { voidPayment } from "../../../data/payments/commands.js";
import { createTradingBusiness, runCorrection } from "../../support/corrections.js";
import { expectRejection } from "../../support/errors.js";
import { addPayment } from "../../support/trading.js";

let business;
let owner;
let cashier;

beforeEach(async () => {
  business = await createTradingBusiness();
  ({ owner, cashier } = business);
});

let orderId;

beforeEach(async () => {
  const tender = { sessionId: business.sessionId, method: "cash", tenderedIdr: 20000 };
  orderId = await business.addPaidOrder({ tender });
});

function writeOffBalance(client = owner, expectedBalanceIdr = 4500) {
  return runCorrection(writeOffOrder, client, { orderId, expectedBalanceIdr });
}

function restoreBalance() {
  return runCorrection(reverseWriteOff, owner, { orderId, expectedWrittenOffIdr: 4500 });
}

test("clears the receivable, keeps the total, and earns points on what was paid", async () => {
  await writeOffBalance();

  expect(await business.readOrder(orderId)).toMatchObject({
    totalIdr: 24500,
    writtenOffIdr: 4500,
    hasBalance: false,
  });
  expect(await business.readCustomer()).toMatchObject({ balanceIdr: 0, points: 200 });
});

test("denies a cashier", async () => {
  await expectRejection(writeOffBalance(cashier), "access/role");
});

test("rejects a balance other than the one that was shown", async () => {
  await expectRejection(writeOffBalance(owner, 24500), "payment/balance-changed");
});

test("its reversal restores the receivable and reverses the points", async () => {
  await writeOffBalance();

  await restoreBalance();

  expect(await business.readCustomer()).toMatchObject({ balanceIdr: 4500, points: 0 });
});

test("a second reversal is rejected", async () => {
  await writeOffBalance();
  await restoreBalance();

  await expectRejection(restoreBalance(), "order/write-off-changed");
});

test("a lower total reduces the write-off before it leaves a refund due", async () => {
  await writeOffBalance();

  await business.editWeight(owner, orderId, 3);

  expect(await business.readOrder(orderId)).toMatchObject({ writtenOffIdr: 1000, refundDueIdr: 0 });
});

test("a phone can pay the balance that a later void leaves", async () => {
  await writeOffBalance();
  await runCorrection(voidPayment, owner, { paymentId: `${orderId}-1` });

  await addPayment(cashier, { orderId, sessionId: business.sessionId, tenderedIdr: 20000 });

  expect(await business.readOrder(orderId)).toMatchObject({ balanceIdr: 0, pointsEarned: 200 });
});
