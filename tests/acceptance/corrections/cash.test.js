/** @jest-environment-options {"isTriggerless": true} */
import { closeCashSession, recordCashMovement } from "../../../data/cash/commands.js";
import { expectNoText, expectText, fill, press, renderApp } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { addCashDrop } from "../../support/cash.js";
import { addExpense } from "../../support/expenses.js";
import { renderScreen } from "../../support/renderScreen.js";
import { addCashSession } from "../../support/trading.js";

let business;
let cashier;
let sessionId;

beforeEach(async () => {
  business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
  sessionId = await addCashSession(cashier, { openingIdr: 585390 });
});

test("what does not stay at closing is a drop, and the next opening starts from the rest", async () => {
  await renderScreen(cashier, "CashSession");
  await press("Tutup kasir");
  await fill("Hasil hitung", "585390");
  await press("Setor ke pemilik");
  await fill("Ditinggal di laci", "150000");
  await press("Tutup kasir");
  await press("Selesai");
  await press("Buka kasir");
  await expectText("Sisa di laci Rp150.000");
  await press("Buka kasir");

  await expectText("Belum ada transaksi");
  await expectText("Rp150.000");
  expect(await business.list("cashDrops")).toMatchObject([{ amountIdr: 435390 }]);
});

test("the dashboard confirms a drop in one tap", async () => {
  await addCashDrop(cashier, { sessionId, amountIdr: 300000 });
  await renderApp(business.owner);

  await press("Terima setoran Rp300.000");

  await expectNoText("Setoran Rp300.000");
  expect(await business.list("cashDrops")).toMatchObject([{ receivedIdr: 300000 }]);
});

test("a cashier voids a mistaken drop from the ledger", async () => {
  await addCashDrop(cashier, { sessionId, amountIdr: 300000 });
  await renderScreen(cashier, "CashSession");

  await press("Setoran ke pemilik");
  await press("Tindakan lain");
  await press("Batalkan setoran");
  await fill("Alasan", "Salah ketik");
  await press("Batalkan setoran");
  await expectText("Dibatalkan oleh");
  await press("Kembali");

  await expectText("+Rp300.000");
});

test("the owner voids a mistaken expense of 5.000.000 after closing, which nets the variance", async () => {
  await recordCashMovement(cashier, {
    saveId: "capital",
    sessionId,
    amountIdr: 5000000,
    reason: "Modal",
  });
  await addExpense(cashier, { sessionId, amountIdr: 5000000 });
  await closeCashSession(cashier, { sessionId, closingCountIdr: 5584890 });
  await renderScreen(business.owner, "CashSessionDetail", { sessionId });

  await press("Gas");
  await press("Menu pengeluaran");
  await press("Batalkan pengeluaran");
  await fill("Alasan", "Salah ketik");
  await press("Batalkan pengeluaran");
  await expectText("Dibatalkan oleh Dewi");
  await press("Kembali");

  await expectText("+Rp4.999.500");
  await expectText("Selisih setelah koreksi");
  await expectText("−Rp500");
});

test("an owner who opens beside a cashier is told to keep cash separate", async () => {
  await renderScreen(business.owner, "CashSession");

  await press("Buka kasir");

  await expectText("Kasir Sari masih buka");
});

test("an owner under all branches chooses where to open", async () => {
  await renderScreen(business.owner, "CashSession");
  await press("Buka kasir");

  await press("Cabang");
  await press("Depok");
  await fill("Modal awal", "50000");
  await press("Buka kasir");

  await expectText(/^Depok · Dibuka hari ini/);
});

test("a time names its zone when the branches are in two", async () => {
  await business.seed("branches/depok", { timeZone: "WITA" });

  await renderScreen(business.owner, "CashSessionDetail", { sessionId });

  await expectText(/^Dibuka hari ini, \d\d\.\d\d\sWIB$/);
});

test("the owner records an earlier expense in a new category", async () => {
  await renderScreen(business.owner, "ExpenseForm");

  await press("Kategori baru");
  await fill("Nama kategori", "Iklan");
  await press("Simpan kategori");
  await expectNoText("Simpan kategori");
  await fill("Nominal", "350000");
  await press("Tanggal bayar");
  await fill("YYYY-MM-DD HH:mm", "2026-01-31 10:00");
  await press("Pilih");
  await press("Simpan pengeluaran");
  await expectText("Pengeluaran tersimpan");
  const [{ id: expenseId }] = await business.list("expenses");
  await renderScreen(cashier, "ExpenseDetail", { expenseId });

  await expectText("Iklan");
  await expectText("31 Jan 2026");
});
