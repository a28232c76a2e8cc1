import { expectText, fill, press, pressTab, renderApp } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { addOrder } from "../../support/trading.js";

test("a count of 119.000 after opening 100.000, taking 24.500 and spending 5.000 is 500 short", async () => {
  const business = await createTestBusiness();
  const cashier = await business.addStaff("cashier");
  await addOrder(cashier);
  await renderApp(cashier);

  await pressTab("Kasir");
  await expectText("Buka kasir untuk menerima pembayaran.");
  await press("Buka kasir");
  await fill("Modal awal", "100000");
  await press("Buka kasir");
  await expectText("Belum ada transaksi");

  await pressTab("Menu");
  await press("Piutang");
  await press("Rina Wulandari");
  await press("Terima bayar Rp24.500");
  await press("Catat pembayaran");
  await press("Selesai");
  await press("Kembali");
  await press("Kembali");

  await pressTab("Kasir");
  await press("Pengeluaran");
  await fill("Nominal", "5000");
  await press("Gas");
  await press("Simpan pengeluaran");

  await press("Tutup kasir");
  await fill("Hasil hitung", "119000");
  await press("Tutup, selisih −Rp500");

  await expectText("Kasir ditutup");
  await expectText("−Rp500");
});
