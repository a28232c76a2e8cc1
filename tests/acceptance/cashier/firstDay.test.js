import { fireEvent, screen, within } from "@testing-library/react-native";
import { Modal } from "react-native";
import { expectNoText, expectText, fill, press, pressTab, renderApp } from "../../support/app.js";
import { createId, TEST_PASSWORD } from "../../support/clients.js";
import { readCollection, readDocument } from "../../support/database.js";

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
  // The footer behind the sheet has a button with the same label.
  const sheet = within(screen.UNSAFE_getByType(Modal));
  fireEvent.press(sheet.getByRole("button", { name: "Buka kasir" }));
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
