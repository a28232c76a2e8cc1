import {
  changeOrderCustomer,
  reverseWriteOff,
  writeOffOrder,
} from "../../../data/orders/commands.js";
import { refundOrder, voidPayment } from "../../../data/payments/commands.js";
import { createTradingBusiness, runCorrection } from "../../support/corrections.js";
import { addCashSession, addCustomer } from "../../support/trading.js";
import { waitUntil } from "../../support/waitUntil.js";

let business;

beforeEach(async () => {
  business = await createTradingBusiness();
});

async function readRevenueByBranch() {
  const summaries = (await business.list("summaries")).filter(({ kind }) => kind === "month");
  return Object.fromEntries(summaries.map(({ branchId, totals }) => [branchId, totals.revenueIdr]));
}

test("a refund by the holding branch lowers the revenue of the branch that was paid", async () => {
  const orderId = await business.addPaidOrder();
  await waitUntil(async () => expect(await readRevenueByBranch()).toEqual({ tebet: 24500 }));
  await business.transferToDepok(orderId);
  await business.cancelOrder(orderId);
  const depokCashier = await business.addStaff("cashier", { branchId: "depok" });
  const sessionId = await addCashSession(depokCashier);

  await runCorrection(refundOrder, depokCashier, {
    orderId,
    sessionId,
    method: "cash",
    expectedRefundDueIdr: 24500,
  });

  await waitUntil(async () => expect(await readRevenueByBranch()).toEqual({ tebet: 0 }));
});

test("each of an owner's corrections is an audit event in their name", async () => {
  const { owner } = business;
  const orderId = await business.addPaidOrder();
  const customerId = await addCustomer(owner, { name: "Budi" });

  await runCorrection(changeOrderCustomer, owner, { orderId, customerId, expectedRevision: 1 });
  await business.editWeight(owner, orderId, 5);
  await runCorrection(writeOffOrder, owner, { orderId, expectedBalanceIdr: 10500 });
  await runCorrection(reverseWriteOff, owner, { orderId, expectedWrittenOffIdr: 10500 });
  await runCorrection(voidPayment, owner, { paymentId: `${orderId}-1` });

  const staffId = owner.userId;
  await waitUntil(async () => {
    const auditEvents = await business.list("auditEvents");
    expect(auditEvents.sort((first, second) => first.at - second.at)).toMatchObject([
      { kind: "customerChange", amountIdr: 24500, staffId },
      { kind: "correction", amountIdr: 10500, staffId },
      { kind: "writeOff", amountIdr: 10500, staffId },
      { kind: "writeOffReversal", amountIdr: 10500, staffId },
      { kind: "void", amountIdr: 24500, staffId },
    ]);
  });
});
