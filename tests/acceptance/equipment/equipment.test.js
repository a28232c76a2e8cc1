import { sendTransfer } from "../../../data/transfers/commands.js";
import { expectText, fill, press, pressTab, renderApp } from "../../support/app.js";
import { createTestBusiness, DEPOK } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import { addOrder } from "../../support/trading.js";

let business;

beforeEach(async () => {
  business = await createTestBusiness();
  await renderApp(await business.addStaff("operator"));
  await pressTab("Mesin");
});

test("a use that leaves stock low reaches the dashboard", async () => {
  await press("Stok");
  await press("Tambah barang");
  await fill("Nama barang", "Deterjen");
  await fill("Stok awal", "10");
  await fill("Batas menipis", "3");
  await press("Simpan barang");

  await press("Pakai");
  await fill("Jumlah dipakai", "7,5");
  await press("Perbarui stok");
  await expectText("2,5 liter");
  await pressTab("Beranda");

  await expectText("1 stok menipis");
});

test("an operator adds a machine and logs a use with its order", async () => {
  await addOrder(business.owner);
  await press("Tambah mesin");
  await fill("Nama mesin", "Mesin cuci 1");
  await press("Simpan mesin");

  await press("Mulai pakai");
  await press("Rina Wulandari");
  await press("Selesai pakai");
  await press("Siap pakai");

  await expectText("Mulai · TBT-0001");
  await expectText("Selesai · TBT-0001");
});

test("an incoming transfer raises a banner over the machine list", async () => {
  await expectText("Belum ada mesin");
  const { orderId } = await addOrder(business.owner, { branch: DEPOK });

  await sendTransfer(business.owner, { transferId: createId(), orderId, toBranchId: "tebet" });

  await expectText("Kiriman masuk dari Depok");
});
