import { correctCashCount, voidCashDrop } from "../../../data/cash/commands.js";
import { voidExpense } from "../../../data/expenses/commands.js";
import { voidPayment } from "../../../data/payments/commands.js";
import { expectText, fill, press } from "../../support/app.js";
import { addCashDrop } from "../../support/cash.js";
import { createTradingBusiness, REASON, runCorrection } from "../../support/corrections.js";
import { addExpense } from "../../support/expenses.js";
import { renderScreen } from "../../support/renderScreen.js";

let business;
let sessionId;

beforeEach(async () => {
  business = await createTradingBusiness();
  ({ sessionId } = business);
});

async function saveCorrection(amountText) {
  await fill("Jumlah yang benar", amountText);
  await fill("Alasan", "Salah ketik");
  await press("Simpan koreksi");
}

test("a cashier corrects their opening cash, and the owner sees it", async () => {
  await renderScreen(business.cashier, "CashSession");

  await press("Koreksi modal awal");
  await saveCorrection("150000");
  await expectText("Koreksi tersimpan");
  await expectText("Rp150.000");
  await renderScreen(business.owner, "AuditEventList");

  await expectText("Koreksi modal awal");
  await expectText("+Rp50.000");
});

test("the owner corrects a closing count, and only the real shortage stays", async () => {
  await business.closeSession(9950);
  const app = await renderScreen(business.owner, "CashSessionDetail", { sessionId });

  await press("Koreksi hasil hitung");
  await saveCorrection("99500");
  await expectText("Dari Rp9.950 · Dewi · “Salah ketik”");
  await expectText("−Rp500");
  await app.openRoute("AuditEventList");

  await expectText("Rp500");
});

test("a count that another phone corrected is shown before the save goes through", async () => {
  await business.closeSession(9950);
  await renderScreen(business.owner, "CashSessionDetail", { sessionId });
  await press("Koreksi hasil hitung");
  const input = { sessionId, field: "closingCountIdr", expectedIdr: 9950, amountIdr: 90000 };
  await correctCashCount(business.owner, { ...input, reason: REASON });

  await saveCorrection("99500");
  await expectText("Sekarang tercatat Rp90.000.");
  await press("Simpan koreksi");

  await expectText("−Rp500");
});

test("the history shows the variance net of each void after closing", async () => {
  const { owner, cashier } = business;
  const orderId = await business.addPaidOrder();
  const expenseId = await addExpense(cashier, { sessionId });
  const dropId = await addCashDrop(cashier, { sessionId });
  await business.closeSession(99500);
  await renderScreen(cashier, "CashSessionHistory");
  await expectText("+Rp10.000");

  await runCorrection(voidPayment, owner, { paymentId: `${orderId}-1` });
  await expectText("+Rp34.500");
  await voidExpense(owner, { expenseId, reason: REASON });
  await expectText("+Rp29.500");
  await voidCashDrop(owner, { dropId, reason: REASON });

  await expectText("−Rp500");
});
