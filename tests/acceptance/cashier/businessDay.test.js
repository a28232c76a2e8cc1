import { expectNoText, expectText, fill, press, pressTab, renderApp } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { createId, TEST_PASSWORD } from "../../support/clients.js";
import { readCollection, readDocument } from "../../support/database.js";
import { addOrder } from "../../support/trading.js";

async function registerLaundry() {
  await press("Daftarkan usaha");
  await expectText("Langkah 1 dari 3");
  await fill("Email", `${createId()}@lipat.test`);
  await fill("Kata sandi", TEST_PASSWORD);
  await press("Buat akun");
  await fill("Nama usaha", "Melati Laundry");
  await fill("Kota", "Jakarta Selatan");
  await fill("Nama Anda", "Dewi");
  await press("Lanjut ke cabang pertama");
  await fill("Nama cabang", "Tebet");
  await press("WIB");
  await press("Buat usaha");
}

async function addKiloanService() {
  await pressTab("Menu");
  await press("Layanan");
  await press("Tambah layanan");
  await fill("Nama layanan", "Kiloan");
  await fill("Harga Reguler", "7000");
  await press("Simpan layanan");
  await expectNoText("Simpan layanan");
  await press("Kembali");
}

async function openCashSession(openingText) {
  await press("Sesi kasir");
  await press("Buka kasir");
  await fill("Modal awal", openingText);
  await press("Buka kasir");
  await expectText("Belum ada transaksi");
  await press("Kembali");
}

async function takeOrder({ quantityText, tenderedText }) {
  await pressTab("Pesanan");
  await press("Buat pesanan");
  await press("Pelanggan baru");
  await fill("Nama pelanggan", "Rina Wulandari");
  await press("Simpan pelanggan");
  await press("Kiloan");
  await fill("Jumlah Kiloan", quantityText);
  await press("Lanjut bayar");
  await fill("Uang diterima", tenderedText);
  await press("Terima dan simpan");
  await press("Selesai");
}

async function payBalance() {
  await press("Terima bayar");
  await press("Simpan pembayaran");
  await expectNoText("Simpan pembayaran");
}

async function advanceToDelivered() {
  for (const label of [
    "Mulai cuci",
    "Selesai cuci",
    "Mulai setrika",
    "Selesai setrika",
    "Tandai siap",
  ]) {
    await press(label);
  }
  await press("Tutup");
  await press("Serahkan");
  await expectNoText("Serahkan");
  await press("Kembali");
}

async function closeCashSession(countText) {
  await pressTab("Menu");
  await press("Sesi kasir");
  await press("Tutup kasir");
  await fill("Hasil hitung", countText);
  await press("Tutup kasir");
  await expectText("Kasir ditutup");
}

test("a new laundry registers, completes an order paid in two parts, and closes without variance", async () => {
  const { firebase } = await renderApp(null);

  await registerLaundry();
  await addKiloanService();
  await openCashSession("100000");
  await takeOrder({ quantityText: "3,5", tenderedText: "10000" });
  await press(/^TBT-0001 · 3,5 kg/);
  await expectText("Rp14.500");
  await payBalance();
  await advanceToDelivered();
  await closeCashSession("124500");

  const { businessId } = await readDocument(`users/${firebase.auth.currentUser.uid}`);
  const listRecords = (name) => readCollection(`businesses/${businessId}/${name}`);
  expect(await listRecords("orders")).toMatchObject([
    { status: "delivered", totalIdr: 24500, paidIdr: 24500 },
  ]);
  expect(await listRecords("customers")).toMatchObject([{ points: 245, balanceIdr: 0 }]);
  expect(await listRecords("cashSessions")).toMatchObject([{ status: "closed", varianceIdr: 0 }]);
});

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
