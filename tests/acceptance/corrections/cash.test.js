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
