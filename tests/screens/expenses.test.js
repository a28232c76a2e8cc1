import { getBusinessMonth, getPeriodRange } from "../../domain/businessDate.js";
import { expectText, fill, findLabel, press } from "../support/app.js";
import { createTestBusiness } from "../support/business.js";
import { addExpense } from "../support/expenses.js";
import { renderScreen } from "../support/renderScreen.js";
import { expectMatchingTexts } from "../support/textSequence.js";
import { addCashSession } from "../support/trading.js";

let business;
let cashier;
let sessionId;

beforeEach(async () => {
  business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
  sessionId = await addCashSession(cashier);
});

test("an expense with a photo opens the photo from its detail", async () => {
  await renderScreen(business.owner, "ExpenseList");
  await press("Catat pengeluaran");
  await fill("Nominal", "350000");
  await press("Gaji");
  await press("Tambah foto");
  await press("Pilih dari galeri");
  await findLabel("Lihat foto 1");
  await press("Simpan pengeluaran");

  await press("−Rp350.000");
  await press("Lihat foto 1");

  await expectText("Foto 1 dari 1");
});

test("a voided expense is excluded from the day's and the period's totals", async () => {
  await addExpense(cashier, { sessionId, note: "Dobel" });
  await addExpense(cashier, { amountIdr: 22000 });
  await addExpense(cashier, { amountIdr: 45000, category: "supplies" });
  await renderScreen(cashier, "ExpenseList");
  await expectText("Rp72.000");

  await press("Dobel");
  await press("Menu pengeluaran");
  await press("Batalkan pengeluaran");
  await fill("Alasan", "Tercatat dua kali");
  await press("Batalkan pengeluaran");
  await expectText("Dibatalkan oleh Sari");
  await press("Kembali");

  await expectText("−Rp67.000");
  await expectText("Rp67.000");
});

test("an expense belongs to the month of its own branch's time zone", async () => {
  await business.seed("branches/depok", { timeZone: "WIT" });
  const { start: date } = getPeriodRange(getBusinessMonth(new Date(), "WIB"), "WIT");
  for (const branchId of ["tebet", "depok"]) {
    const expenseId = await addExpense(business.owner, { branchId, note: `Gas ${branchId}` });
    await business.seed(`expenses/${expenseId}`, { date });
  }

  await renderScreen(business.owner, "ExpenseList");

  await expectMatchingTexts(/^Gas (tebet|depok)$/, ["Gas depok"]);
});
