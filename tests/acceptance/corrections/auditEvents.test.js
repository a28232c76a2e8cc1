import { closeCashSession, recordCashMovement } from "../../../data/cash/commands.js";
import { voidExpense } from "../../../data/expenses/commands.js";
import { expectNoText, expectText, fill, press, renderApp } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { addCashDrop } from "../../support/cash.js";
import { addExpense } from "../../support/expenses.js";
import { renderScreen } from "../../support/renderScreen.js";
import { addCashSession, addOrder } from "../../support/trading.js";

let business;
let cashier;
let sessionId;

beforeEach(async () => {
  business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
  sessionId = await addCashSession(cashier, { openingIdr: 585390 });
});

test("the owner sees a drop of 300.000, and a reopening with 100.000 of the 285.390 left", async () => {
  await renderScreen(cashier, "CashSession");
  await press("Kas keluar");
  await press("Setor ke pemilik");
  await fill("Nominal", "300000");
  await press("Catat kas keluar");
  await expectText("Rp285.390");
  await press("Tutup kasir");
  await fill("Hasil hitung", "285390");
  await press("Tutup kasir");
  await press("Selesai");
  await press("Buka kasir");
  await expectText("Sisa di laci Rp285.390");
  await fill("Modal awal", "100000");
  await press("Buka, selisih −Rp185.390");
  await expectText("Belum ada transaksi");

  await renderScreen(business.owner, "AuditEventList");

  await expectText("Setoran belum diterima");
  await expectText("Rp300.000");
  await expectText("Modal awal kurang");
  await expectText("−Rp185.390");
});

test("a drop that arrives short becomes an event that opens it", async () => {
  await addCashDrop(cashier, { sessionId, amountIdr: 300000 });
  await renderScreen(business.owner, "AuditEventList");

  await press("Jumlahnya beda");
  await fill("Jumlah diterima", "250000");
  await press("Simpan jumlah diterima");
  await press("Setoran kurang");
  await press("Buka rincian");

  await expectText("Ubah jumlah diterima");
  await expectText("−Rp50.000");
});

test("the dashboard counts unreviewed events apart from pending drops", async () => {
  await addCashDrop(cashier, { sessionId, amountIdr: 300000 });
  await addOrder(cashier, { discountIdr: 2000 });

  await renderApp(business.owner);

  await expectText("Setoran Rp300.000");
  await expectText("1 hal perlu dicek");
});

test("a session that the owner closes 20.000 short names the cashier", async () => {
  await closeCashSession(business.owner, { sessionId, closingCountIdr: 565390 });

  await renderScreen(business.owner, "AuditEventList");

  await expectText("−Rp20.000");
  await expectText(/^Sari \(Kasir\) · /);
});

test("a void under the owner's name names the cashier", async () => {
  const expenseId = await addExpense(cashier, { sessionId });
  await business.seed(`staff/${cashier.userId}`, { name: "Dewi" });
  await voidExpense(cashier, { expenseId, reason: "Salah" });
  await business.seed(`staff/${cashier.userId}`, { name: "Sari" });

  await renderScreen(business.owner, "AuditEventList");

  await expectText(/^Sari \(Kasir\) · /);
});

describe("an unreviewed cash out and discount", () => {
  beforeEach(async () => {
    const movement = { saveId: "bank", sessionId, amountIdr: -5000, reason: "Bank" };
    await recordCashMovement(cashier, movement);
    await addOrder(cashier, { discountIdr: 2000 });
    await renderScreen(business.owner, "AuditEventList");
  });

  test("return when the owner undoes their review", async () => {
    await press("Tandai 2 sudah dicek");
    await expectText("Semua sudah dicek");

    await press("Urungkan");

    await expectText("Tandai 2 sudah dicek");
  });

  test("narrow to the discount through its summary row", async () => {
    await expectText("Kas keluar");

    await press("1 diskon");

    await expectText("TBT-0001 · Rina Wulandari");
    await expectNoText("Kas keluar");
  });

  test("are not reported as reviewed when a filter matches neither", async () => {
    await press("Filter");
    await press("Pembatalan");
    await press("Tampilkan");

    await expectText("Tidak ada yang cocok");
    await expectNoText("Semua sudah dicek");
  });
});
